import { contractTextFields, type ContractText } from '@walkboard/domain/api/contract';
import { CONTRACT_PLACEHOLDERS, DEFAULT_CONTRACT } from '@walkboard/domain/contract';
import { LANGUAGES } from '@walkboard/domain/language';
import { writePlaceholders } from '@walkboard/domain/placeholders';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useEditTime } from '@/hooks/api/core';
import { useContractText, useUpdateContractText } from '@/hooks/api/crew';
import { confirmDiscard } from '@/navigation/useLeaveGuard';

const isDefault = (body: string) => Object.values(DEFAULT_CONTRACT).includes(body);

function ContractTextForm({ stored }: { stored: ContractText }) {
  const { t } = useTranslation();
  const editTime = useEditTime();
  const update = useUpdateContractText();
  const form = useAppForm(contractTextFields, { body: stored.body, language: stored.language });
  const { control, getValues, setValue } = form;
  const language = useWatch({ control, name: 'language' });

  // A company's own words stay as they are, but the default follows the language.
  useEffect(() => {
    if (isDefault(getValues('body'))) setValue('body', DEFAULT_CONTRACT[language], { shouldDirty: true });
  }, [language, getValues, setValue]);

  async function startFromDefault() {
    const body = getValues('body');
    if (body !== stored.body && !isDefault(body) && !(await confirmDiscard())) return;
    setValue('body', DEFAULT_CONTRACT[language], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('crew.text.title')}
      form={form}
      onSave={(values) =>
        update.mutateAsync({ body: { ...form.changesIn(values), updatedAt: editTime(stored) } })
      }
    >
      <ChoiceField
        inline
        control={control}
        name="language"
        label={t('crew.text.language')}
        hint={t('crew.text.languageHint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`crew.text.languages.${value}`) }))}
      />
      <TextField
        control={control}
        name="body"
        kind="multiline"
        label={t('crew.text.body')}
        hint={t('crew.text.variables', { names: writePlaceholders(CONTRACT_PLACEHOLDERS) })}
        input={{ style: styles.text }}
      />
      <Button
        kind="outlined"
        icon="refresh-outline"
        label={t('crew.text.useDefault')}
        onPress={startFromDefault}
      />
    </FormScreen>
  );
}

export function ContractTextScreen() {
  const { t } = useTranslation();
  const query = useContractText();
  if (query.data) return <ContractTextForm stored={query.data} />;
  return (
    <Screen title={t('crew.text.title')}>
      <NotLoaded query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 340 } });
