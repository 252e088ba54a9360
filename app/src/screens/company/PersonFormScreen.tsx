import { personFields } from '@walkboard/domain/api/people';
import type { User } from '@walkboard/domain/api/records/company';
import { LANGUAGES } from '@walkboard/domain/language';
import { ROLES } from '@walkboard/domain/permissions';
import { governs, usualPermissions } from '@walkboard/domain/staffing';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isRefusal } from '@/api/ApiError';
import { Banner } from '@/components/Banner';
import { ChoiceField, SwitchField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { WithRecord } from '@/components/WithRecord';
import { usePerson } from '@/hooks/api/people';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useSavePerson } from './useSavePerson';
import { useSightText } from './useWording';

const schema = personFields.omit({ permissions: true, active: true });

function PersonForm({ person }: { person: User | null }) {
  const { t } = useTranslation();
  const me = useMe().user;
  const formats = useFormats();
  const sightText = useSightText();
  const { add, edit } = useSavePerson();
  const form = useAppForm(schema, {
    name: person?.name ?? '',
    role: person?.role ?? 'helper',
    email: person?.email ?? '',
    phone: person?.phone ? formats.phone(person.phone) : '',
    canDrive: person?.canDrive ?? false,
    language: person?.language ?? me.language,
  });
  const { control, setValue } = form;
  const role = useWatch({ control, name: 'role' });
  const mayEditAll = !person || governs(me, person.role);
  const roles = ROLES.filter((each) => governs(me, each)).map((value) => ({
    value,
    label: t(`common.role.${value}`),
    hint: t(`company.roleHint.${value}`),
  }));

  const becomesDriver = role === 'driver' && person?.role !== 'driver';
  useEffect(() => {
    if (becomesDriver) setValue('canDrive', true, { shouldDirty: true });
  }, [becomesDriver, setValue]);

  async function save(values: z.output<typeof schema>) {
    try {
      return await (person ? edit(person, form.changesIn(values)) : add(values));
    } catch (error) {
      if (!isRefusal(error, 'email_in_use')) throw error;
      form.setError('email', { message: error.message }, { shouldFocus: true });
      return false;
    }
  }

  return (
    <FormScreen
      title={t(person ? 'company.people.edit' : 'company.people.add')}
      subtitle={person?.name}
      form={form}
      onSave={save}
    >
      <TextField control={control} name="name" kind="name" label={t('company.name')} />
      {mayEditAll ? (
        <>
          <ChoiceField control={control} name="role" label={t('company.people.role')} options={roles} />
          <Banner
            icon="eye-outline"
            text={sightText({ role, permissions: usualPermissions(person, role) })}
          />
          <TextField
            control={control}
            name="email"
            kind="email"
            optional
            label={t('company.people.email')}
            hint={t('company.people.emailHint')}
          />
          <TextField control={control} name="phone" kind="phone" optional label={t('company.people.phone')} />
        </>
      ) : (
        <Banner icon="lock-closed-outline" text={t('company.people.ownerOnly')} />
      )}
      <SwitchField
        control={control}
        name="canDrive"
        label={t('company.people.canDrive')}
        hint={t('company.people.canDriveHint')}
      />
      <ChoiceField
        inline
        control={control}
        name="language"
        label={t('company.people.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`company.language.${value}`) }))}
      />
    </FormScreen>
  );
}

function EditPerson({ userId }: { userId: string }) {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('company.people.edit')} query={usePerson(userId)}>
      {(person) => <PersonForm key={person.id} person={person} />}
    </WithRecord>
  );
}

export function PersonFormScreen({ userId }: { userId?: string }) {
  return userId ? <EditPerson userId={userId} /> : <PersonForm person={null} />;
}
