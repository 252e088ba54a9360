import { signatureFields } from '@walkboard/domain/api/contract';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { Row, Rule } from '@/components/Layout';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { SignaturePad, signatureUri } from '@/device/SignaturePad';
import { useSignContract } from '@/hooks/api/crew';
import { themedStyles } from '@/hooks/useColors';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';

const signer = signatureFields.pick({ signerName: true });

export function SigningForm({
  job,
  bodyText,
  onSigned,
}: {
  job: Job;
  bodyText: string;
  onSigned: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sign = useSignContract(job);
  const form = useAppForm(signer, { signerName: job.customer.name });
  const [drawn, setDrawn] = useState({ picture: '', bodyText });
  const [drawing, setDrawing] = useState(false);
  const [clearings, setClearings] = useState(0);
  // A signature belongs to the text that it was drawn under, and the office may change the job meanwhile.
  const isOutdated = drawn.bodyText !== bodyText;
  const picture = isOutdated ? '' : drawn.picture;
  const isMissing = form.formState.isSubmitted && !picture;
  useLeaveGuard(picture !== '' || form.isDirty);

  function clear() {
    setDrawn({ picture: '', bodyText });
    setDrawing(false);
    setClearings(clearings + 1);
  }

  async function save({ signerName }: { signerName: string }) {
    if (!picture) return;
    await sign({ signerName, bodyText }, signatureUri(picture));
    onSigned();
  }

  return (
    <Page scrollEnabled={!drawing}>
      <Text>{bodyText}</Text>
      <Rule />
      {isOutdated && <Banner tone="warning" text={t('crew.contract.changed')} />}
      <TextField control={form.control} name="signerName" kind="name" label={t('crew.contract.signerName')} />
      <Field
        label={t('crew.contract.signature')}
        hint={t('crew.contract.padHint')}
        error={isMissing ? t('crew.contract.emptyPad') : undefined}
      >
        <View
          role="img"
          aria-label={t('crew.contract.pad')}
          style={[styles.pad, isMissing && styles.missing]}
        >
          <SignaturePad
            key={`${clearings} ${bodyText}`}
            onChange={(changed) =>
              setDrawn((old) => (changed ? { picture: changed, bodyText } : { ...old, picture: '' }))
            }
            onDrawing={setDrawing}
          />
        </View>
      </Field>
      {form.failure && <Banner tone="danger" text={form.failure.message} />}
      <Row gap={12} align="stretch">
        <Button
          kind="outlined"
          size="large"
          icon="refresh-outline"
          label={t('common.clear')}
          onPress={clear}
        />
        <Button grow size="large" label={t('crew.contract.save')} onPress={() => form.submit(save)} />
      </Row>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    height: 200,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.small,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  missing: { borderColor: colors.danger },
}));
