import {
  busyElsewhere,
  isPerson,
  loadedTruckIds,
  type Board,
  type Crew,
} from '@walkboard/domain/dispatch/board';
import type { Offer } from '@walkboard/domain/dispatch/ranking';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { DayBar } from './DayBar';
import { TroubleChips } from './TroubleChips';

interface Props {
  board: Board;
  crew: Crew;
  candidate: Offer;
  /** Their part in the form so far. */
  place?: string;
}

/** A pick changes this for one row or two, so the others are not drawn again. */
const Standing = memo(function Standing({ board, crew, candidate, place }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { holder, obstacles, advisories, misfits, isVeteran } = candidate;
  const status = place || (obstacles.length === 0 && t('dispatch.row.free'));
  const history = loadedTruckIds(board).includes(holder.id) ? 'holdsLoad' : 'dayBefore';

  function facts() {
    if (!isPerson(holder)) {
      const { capacityCuFt } = holder;
      return [
        capacityCuFt === null
          ? t('dispatch.unknownCapacity')
          : t('common.cubicFeet', { volume: formats.number(capacityCuFt) }),
      ];
    }
    const hours = t('dispatch.row.weekHours', { hours: Math.round(holder.weekMinutes / 60) });
    // Their place stands in for their role, so that a pick does not make the row grow.
    if (place) return [hours];
    const role = t(`common.role.${holder.role}`);
    return [holder.canDrive && holder.role !== 'driver' ? t('dispatch.row.canDrive', { role }) : role, hours];
  }

  return (
    <>
      <Text variant="small">
        {!!status && (
          <>
            <Text variant="label" color={place ? 'info' : 'good'}>
              {status}
            </Text>
            {' · '}
          </>
        )}
        {[...facts(), ...(isVeteran ? [t(`dispatch.row.${history}`)] : [])].join(' · ')}
        {misfits.map((misfit) => (
          <Text key={misfit} variant="label" color="warning">
            {` · ${t(`dispatch.row.${misfit}`)}`}
          </Text>
        ))}
      </Text>
      <TroubleChips crew={crew} clashes={obstacles} advisories={advisories} />
      <DayBar board={board} wanted={crew} busy={busyElsewhere(board, holder)} obstacles={obstacles} />
    </>
  );
});

export function CandidateRow({
  checked,
  single,
  onPress,
  ...standing
}: Props & { checked: boolean; single?: boolean; onPress: () => void }) {
  const { holder } = standing.candidate;
  return (
    <ListRow
      checked={checked}
      single={single}
      title={holder.name}
      leading={isPerson(holder) ? <Avatar name={holder.name} /> : <Avatar icon="bus-outline" />}
      onPress={onPress}
    >
      <Standing {...standing} />
    </ListRow>
  );
}
