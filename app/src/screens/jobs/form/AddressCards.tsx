import { MOST_ADDRESSES } from '@walkboard/domain/api/jobs';
import { ACCESS_KINDS } from '@walkboard/domain/api/records/job';
import { parseCoordinates } from '@walkboard/domain/coordinates';
import { Fragment } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/Layout';
import { ADDRESS_ICONS } from '../AddressList';
import { blankAddress, type JobValues } from './jobValues';

function AddressFields({ index, autoFocus }: { index: number; autoFocus: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<JobValues>();
  const row = `addresses.${index}` as const;
  const point = parseCoordinates(useWatch({ control, name: `${row}.coordinates` }) ?? '');
  const accessKinds = ACCESS_KINDS.map((value) => ({ value, label: t(`jobs.address.accessKind.${value}`) }));
  return (
    <>
      <TextField
        control={control}
        name={`${row}.line`}
        kind="name"
        label={t('jobs.address.line')}
        input={{ autoFocus }}
      />
      <Row gap={12} align="flex-start">
        <NumberField
          grow
          control={control}
          name={`${row}.floor`}
          kind="signed"
          label={t('jobs.address.floor')}
        />
        <ChoiceField
          grow
          control={control}
          name={`${row}.access`}
          label={t('jobs.address.access')}
          options={[...accessKinds, { value: null, label: t('jobs.address.unknown') }]}
        />
      </Row>
      <TextField
        control={control}
        name={`${row}.accessNote`}
        kind="multiline"
        label={t('jobs.address.note')}
        input={{ placeholder: t('jobs.address.noteExample') }}
      />
      <TextField
        control={control}
        name={`${row}.coordinates`}
        label={t('jobs.address.coordinates')}
        hint={
          point
            ? t('jobs.address.pinned', { point: `${point.lat}, ${point.lng}` })
            : t('jobs.address.coordinatesHint')
        }
        input={{ autoCapitalize: 'none', autoCorrect: false, maxLength: 2000 }}
      />
    </>
  );
}

/** The route in order. A new stop goes in before the last address. */
export function AddressCards({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<JobValues>();
  const { fields: rows, insert, remove } = useFieldArray({ control, name: 'addresses', keyName: 'key' });
  return rows.map((row, index) => {
    const alike = rows.filter(({ kind }) => kind === row.kind);
    const name = t(`jobs.address.kind.${row.kind}`) + (alike.length > 1 ? ` ${alike.indexOf(row) + 1}` : '');
    const removal = (row.kind === 'stop' || alike.length > 1) && (
      <IconButton
        danger
        icon="trash-outline"
        label={t('jobs.address.remove', { name })}
        onPress={() => remove(index)}
      />
    );
    return (
      <Fragment key={row.key}>
        {index === rows.length - 1 && rows.length < MOST_ADDRESSES && (
          <Button
            kind="plain"
            size="small"
            icon="add-circle-outline"
            label={t('jobs.address.addStop')}
            onPress={() => insert(index, blankAddress('stop'))}
          />
        )}
        <View role="group" aria-label={name}>
          <Card icon={ADDRESS_ICONS[row.kind]} title={name} action={removal}>
            <AddressFields index={index} autoFocus={autoFocus && index === 0} />
          </Card>
        </View>
      </Fragment>
    );
  });
}
