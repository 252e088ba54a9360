import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import type { Board } from '@walkboard/domain/dispatch/board';
import { needsTruck } from '@walkboard/domain/dispatch/staffing';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SectionTabs } from '@/components/Choices';
import { NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { confirmDiscard } from '@/navigation/useLeaveGuard';
import { DispatchFoot } from './DispatchFoot';
import { DispatchHead } from './DispatchHead';
import { DraftCrews } from './DraftCrews';
import { Picker } from './Picker';
import { useBoard } from './useBoard';
import { useCrewDraft } from './useCrewDraft';

type Step = 'trucks' | 'people' | 'crew';

const THREE_COLUMNS_FROM = 1080;

function firstStep(job: Job, day: JobDay): Step {
  const crews = crewsOf(job, day.id);
  if (crews.length === 0) return needsTruck(day) ? 'trucks' : 'people';
  return crews.some(({ userIds }) => userIds.length > 0) ? 'crew' : 'people';
}

/** Trucks, people and the crews so far: one at a time on a phone, and side by side as far as the width allows. */
export function DayDispatch({
  job,
  day,
  onOpenDay,
}: {
  job: Job;
  day: JobDay;
  onOpenDay: (dayId: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSplit } = useLayout();
  const isWide = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const draft = useCrewDraft(job, day);
  const query = useBoard(job, day, draft.crews);
  const board = query.data;
  const [chosenStep, setStep] = useState(() => firstStep(job, day));
  const steps: Step[] = isSplit ? ['trucks', 'people'] : ['trucks', 'people', 'crew'];
  const step = steps.includes(chosenStep) ? chosenStep : 'people';

  function labelOf(name: Step) {
    const picks = draft.crews.flatMap(
      ({ truckId, userIds }) => ({ trucks: truckId ?? [], people: userIds, crew: [] })[name],
    );
    const label = t(`dispatch.step.${name}`);
    return picks.length > 0 ? `${label} (${new Set(picks).size})` : label;
  }

  function pickTruck(truckId: string) {
    if (draft.toggleTruck(truckId)?.userIds.length === 0) setStep('people');
  }

  function suggest(from: Board) {
    draft.suggest(from);
    setStep('crew');
  }

  async function openDay(dayId: string) {
    if (dayId !== day.id && (!draft.isDirty || (await confirmDiscard()))) onOpenDay(dayId);
  }

  const head = (
    <DispatchHead
      job={job}
      day={day}
      onOpenDay={(id) => void openDay(id)}
      onSuggest={board && (() => suggest(board))}
    />
  );
  const foot = <DispatchFoot job={job} day={day} board={board} draft={draft} />;
  const panes = {
    trucks: (
      <Picker key="trucks" kind="trucks" titled={isWide} query={query} draft={draft} onPick={pickTruck} />
    ),
    people: (
      <Picker
        key="people"
        kind="people"
        titled={isWide}
        query={query}
        draft={draft}
        onPick={draft.togglePerson}
      />
    ),
    crew: board ? (
      <DraftCrews board={board} draft={draft} onOpenPicker={isWide ? undefined : setStep} />
    ) : (
      <NotLoaded query={query} />
    ),
  };

  return (
    <Screen
      wide
      title={t('dispatch.title')}
      subtitle={`${t('common.job', { number: job.number })} · ${job.customer.name}`}
      footer={!isSplit && foot}
    >
      <View style={styles.columns}>
        {isWide ? (
          <>
            <View style={[styles.fill, styles.ruled]}>{panes.trucks}</View>
            <View style={styles.fill}>{panes.people}</View>
          </>
        ) : (
          <View style={styles.fill}>
            {!isSplit && head}
            <SectionTabs
              label={t('dispatch.title')}
              options={steps.map((value) => ({ value, label: labelOf(value) }))}
              value={step}
              onChange={setStep}
            />
            {panes[step]}
          </View>
        )}
        {isSplit && (
          <View style={styles.side}>
            {head}
            <View style={styles.fill}>{panes.crew}</View>
            <View style={styles.sideFoot}>{foot}</View>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  ruled: { borderRightWidth: 1, borderColor: colors.rule },
  side: { width: '48%', maxWidth: 420, borderLeftWidth: 1, borderColor: colors.rule },
  sideFoot: { gap: 8, padding: 16, borderTopWidth: 1, borderColor: colors.rule },
}));
