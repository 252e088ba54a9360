import { staffingOn, troublesOf, type Board, type Crew } from '@walkboard/domain/dispatch/board';
import { needsTruck } from '@walkboard/domain/dispatch/staffing';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/Card';
import { useFormats } from '@/hooks/useFormats';

function Count({ isShort, children }: { isShort: boolean; children: string }) {
  return (
    <IconLine
      icon={isShort ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      color={isShort ? 'warning' : 'good'}
    >
      {children}
    </IconLine>
  );
}

/** Movers against those needed, volume against capacity, and whatever else is amiss. */
export function Tally({ board, crews }: { board: Board; crews: readonly Crew[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { moversCount, volumeCuFt } = board.job;
  const { movers, capacityCuFt, shortfalls } = staffingOn(board, crews);
  const unfilledRoles = (['noLead', 'noDriver'] as const).filter(
    (role) => movers > 0 && shortfalls.includes(role),
  );
  const troubles = crews.map((crew) => troublesOf(board, crew));
  const conflicts = troubles.flatMap(({ clashes }) => clashes).length;
  const warnings = troubles.some(({ advisories }) => advisories.length > 0)
    ? [...unfilledRoles, 'tightHours' as const]
    : unfilledRoles;
  const sizes = { volume: formats.number(volumeCuFt ?? 0), capacity: formats.number(capacityCuFt ?? 0) };

  function spaceText() {
    if (shortfalls.includes('noTruck'))
      return volumeCuFt ? t('dispatch.tally.volumeNoTruck', sizes) : t('dispatch.noTruck');
    if (capacityCuFt === null) return t('dispatch.unknownCapacity');
    return volumeCuFt ? t('dispatch.tally.volume', sizes) : t('dispatch.tally.capacity', sizes);
  }

  return (
    <>
      <Count isShort={movers === 0 || shortfalls.includes('fewMovers')}>
        {moversCount
          ? t('dispatch.tally.moversOf', { movers, count: moversCount })
          : t('dispatch.tally.movers', { count: movers })}
      </Count>
      {needsTruck(board.day) && (
        <Count isShort={shortfalls.includes('noTruck') || shortfalls.includes('overCapacity')}>
          {spaceText()}
        </Count>
      )}
      {warnings.length > 0 && (
        <Count isShort>{warnings.map((warning) => t(`dispatch.tally.${warning}`)).join(' · ')}</Count>
      )}
      {conflicts > 0 && (
        <IconLine icon="warning-outline" color="danger">
          {t('plan.conflict.title', { count: conflicts })}
        </IconLine>
      )}
    </>
  );
}
