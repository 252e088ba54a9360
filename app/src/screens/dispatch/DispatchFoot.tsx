import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { settledCrews, type Board } from '@walkboard/domain/dispatch/board';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showSuccess } from '@/components/Toast';
import { useOnline } from '@/hooks/useAccount';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { crewNames } from '../plan/crewNames';
import { CrewCard } from './CrewCard';
import { Tally } from './Tally';
import type { CrewDraft } from './useCrewDraft';
import { useSaveCrews } from './useSaveCrews';

interface Props {
  job: Job;
  day: JobDay;
  board: Board | undefined;
  draft: CrewDraft;
}

/** The counts and Save, under whatever should be known before saving. */
export function DispatchFoot({ job, day, board, draft }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { save, failure, isSaving } = useSaveCrews(job, day);
  const { leave } = useLeaveGuard(draft.isDirty);
  const theirs = crewsOf(job, day.id);
  const mine = board ? settledCrews(board, draft.crews) : [];

  const confirmOverwrite = () =>
    confirm({
      title: t('dispatch.outdated.title'),
      message: t('dispatch.outdated.message'),
      details:
        theirs.length > 0 ? (
          theirs.map((crew) => <CrewCard key={crew.id} crew={crew} />)
        ) : (
          <Text variant="strong">{t('dispatch.noCrew')}</Text>
        ),
      confirmLabel: t('dispatch.outdated.saveMine'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });

  async function submit() {
    if (!draft.isDirty) return leave();
    if (draft.isOutdated && !(await confirmOverwrite())) return;
    if (!(await save(mine))) return;
    showSuccess(t('dispatch.saved'));
    leave();
  }

  return (
    <>
      {draft.isOutdated && !isSaving && (
        <Banner
          tone="warning"
          icon="people-outline"
          text={t('dispatch.outdated.notice', { names: crewNames(theirs) || t('dispatch.noCrew') })}
          action={{ label: t('dispatch.outdated.useTheirs'), onPress: draft.discard }}
        />
      )}
      {failure && online && draft.isDirty ? <Banner tone="danger" text={failure} /> : <NeedsConnection />}
      <Row gap={12}>
        <Stack gap={4} grow aria-live="polite">
          {board && <Tally board={board} crews={mine} />}
        </Stack>
        <Stack style={styles.save}>
          <Button label={t('common.save')} disabled={!online || !board} onPress={submit} />
        </Stack>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { minWidth: 120 } });
