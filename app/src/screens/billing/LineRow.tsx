import type { EstimateLine } from '@walkboard/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useLineRemoval } from './useLineRemoval';

export function LineRow({ line, onEdit }: { line: EstimateLine; onEdit: () => void }) {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const remove = useLineRemoval();
  const kind = t(`billing.kind.${line.kind}`);
  const details = [
    kind !== line.label && kind,
    `${number(line.qty)} × ${money(line.unitCents)}`,
    !line.taxable && t('billing.untaxed'),
  ];
  return (
    <SwipeRow
      ground="raised"
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
        { label: t('common.remove'), icon: 'trash-outline', danger: true, onPress: () => remove(line) },
      ]}
    >
      <ListRow
        title={line.label}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <>
            <Text variant="strong">{money(line.amountCents)}</Text>
            {line.late && <Chip tone="warning" icon="time-outline" label={t('crew.late')} />}
          </>
        }
        onPress={onEdit}
      />
    </SwipeRow>
  );
}
