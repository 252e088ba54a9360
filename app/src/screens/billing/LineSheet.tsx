import { lineFields, wholeLine, type EstimateLine, type LineFields } from '@walkboard/domain/api/billing';
import { LINE_KINDS, lineAmount } from '@walkboard/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ChoiceField, SwitchField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { Row } from '@/components/Layout';
import { useCreateLine, useUpdateLine } from '@/hooks/api/billing';
import { useEditTime } from '@/hooks/api/core';
import { useNewId } from '@/hooks/useNewId';
import { useRepeatableCreate } from '@/hooks/useRepeatableCreate';
import { i18n } from '@/languages/i18n';
import { Figure } from './Figures';
import { useLineRemoval } from './useLineRemoval';

/** A discount is typed as a plain amount, and stored below zero. */
function signed<Line extends Pick<LineFields, 'kind' | 'unitCents'>>(line: Line): Line {
  return line.kind === 'discount' ? { ...line, unitCents: 0 - Math.abs(line.unitCents) } : line;
}

const typedPrice = lineFields.omit({ label: true }).transform(signed);

const typedLine = lineFields
  .extend({ label: z.string().trim() })
  .transform((line) => signed({ ...line, label: line.label || i18n.t(`billing.kind.${line.kind}`) }))
  .pipe(wholeLine);

/** A line that is named after its kind shows no description, so its name follows a change of kind. */
function asTyped(line: EstimateLine): LineFields {
  const label = line.label === i18n.t(`billing.kind.${line.kind}`) ? '' : line.label;
  return { ...line, label, unitCents: Math.abs(line.unitCents) };
}

export function LineSheet({
  jobId,
  line,
  onClose,
}: {
  jobId: string;
  line?: EstimateLine;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const id = useNewId();
  const editTime = useEditTime();
  const create = useCreateLine();
  const update = useUpdateLine();
  const createOrEdit = useRepeatableCreate();
  const remove = useLineRemoval();
  const form = useAppForm(
    typedLine,
    line ? asTyped(line) : { kind: 'labor', label: '', qty: 1, unitCents: undefined, taxable: true },
  );
  const { control } = form;
  const typed = useWatch({ control });
  const { kind = 'labor' } = typed;
  const price = typedPrice.safeParse(typed).data;

  function save(values: LineFields) {
    if (!line) {
      return createOrEdit(create.mutateAsync({ params: { id: jobId }, body: { ...values, id } }), () =>
        update.mutateAsync({ params: { id }, body: values }),
      );
    }
    // A new kind can change the name and the price's sign although their fields were not touched.
    const label = values.label === line.label ? undefined : values.label;
    const unitCents = values.unitCents === line.unitCents ? undefined : values.unitCents;
    return update.mutateAsync({
      params: { id: line.id },
      body: { ...form.changesIn(values), label, unitCents, updatedAt: editTime(line) },
    });
  }

  return (
    <FormSheet
      title={t(line ? 'billing.editLine' : 'billing.addLine')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <ChoiceField
        inline
        control={control}
        name="kind"
        label={t('billing.lineKind')}
        options={LINE_KINDS.map((value) => ({ value, label: t(`billing.kind.${value}`) }))}
      />
      <TextField
        optional
        control={control}
        name="label"
        label={t('billing.description')}
        input={{ placeholder: t(`billing.kind.${kind}`) }}
      />
      <Row gap={12} align="flex-start">
        <NumberField grow kind="decimal" control={control} name="qty" label={t('billing.quantity')} />
        <NumberField
          grow
          kind="cents"
          control={control}
          name="unitCents"
          label={t(kind === 'discount' ? 'billing.amountOff' : 'billing.unitPrice')}
        />
      </Row>
      <SwitchField
        control={control}
        name="taxable"
        label={t('billing.taxable')}
        hint={kind === 'discount' && typed.taxable ? t('billing.discountLowersTax') : undefined}
      />
      <Figure strong label={t('billing.lineAmount')} cents={price ? lineAmount(price) : 0} />
      {line && (
        <Button
          danger
          kind="plain"
          icon="trash-outline"
          label={t('billing.removeLine')}
          onPress={async () => (await remove(line)) && onClose()}
        />
      )}
    </FormSheet>
  );
}
