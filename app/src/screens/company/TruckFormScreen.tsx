import type { Truck } from '@walkboard/domain/api/records/company';
import { truckFields } from '@walkboard/domain/api/trucks';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { showSuccess } from '@/components/Toast';
import { WithRecord } from '@/components/WithRecord';
import { useEditTime } from '@/hooks/api/core';
import { useCreateTruck, useTruck, useUpdateTruck } from '@/hooks/api/trucks';
import { useNewId } from '@/hooks/useNewId';

function TruckForm({ truck }: { truck?: Truck }) {
  const { t } = useTranslation();
  const id = useNewId();
  const editTime = useEditTime();
  const create = useCreateTruck();
  const update = useUpdateTruck();
  const form = useAppForm(truckFields, {
    name: truck?.name ?? '',
    capacityCuFt: truck?.capacityCuFt ?? null,
  });

  async function save(values: z.output<typeof truckFields>) {
    if (truck) {
      const body = { ...form.changesIn(values), updatedAt: editTime(truck) };
      return update.mutateAsync({ params: { id: truck.id }, body });
    }
    await create.mutateAsync({ body: { ...values, id } });
    showSuccess(t('company.added', { name: values.name }));
  }

  return (
    <FormScreen title={t(truck ? 'company.trucks.edit' : 'company.trucks.add')} form={form} onSave={save}>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('company.name')}
        hint={t('company.trucks.nameHint')}
      />
      <NumberField
        control={form.control}
        name="capacityCuFt"
        optional
        label={t('company.trucks.capacity')}
        hint={t('company.trucks.capacityHint')}
      />
    </FormScreen>
  );
}

function EditTruck({ truckId }: { truckId: string }) {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('company.trucks.edit')} query={useTruck(truckId)}>
      {(truck) => <TruckForm key={truck.id} truck={truck} />}
    </WithRecord>
  );
}

export function TruckFormScreen({ truckId }: { truckId?: string }) {
  return truckId ? <EditTruck truckId={truckId} /> : <TruckForm />;
}
