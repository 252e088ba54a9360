import type { Notice } from '@walkboard/domain/api/myJobs';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TAP, type Tone } from '@/constants/theme';
import { useAnswerNotice } from '@/hooks/api/myJobs';
import { useMe, useOnline } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';

/** More would push today's move off a phone's screen. */
const SHOWN_AT_FIRST = 2;

const LOOKS: Record<Notice['kind'], { tone: Tone; icon: IconName }> = {
  added: { tone: 'info', icon: 'add-circle-outline' },
  moved: { tone: 'warning', icon: 'swap-horizontal-outline' },
  removed: { tone: 'danger', icon: 'remove-circle-outline' },
};

interface Props {
  /** The person's own. */
  jobs: Job[];
  onOpen: (jobId: string) => void;
}

function NoticeCard({ notice, jobs, onOpen }: Props & { notice: Notice }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const answer = useAnswerNotice();
  const { id, kind, jobId, jobNumber, date, start, end, formerDate } = notice;
  const { tone, icon } = LOOKS[kind];
  const { user } = useMe();
  // The truck may be all that has changed.
  const truckName = jobs
    .find((job) => job.id === jobId)
    ?.assignments.find((crew) => crew.start === start && crew.userIds.includes(user.id))?.truckName;

  const words = (
    <>
      <Text variant="strong" color={tone}>
        {t(`myJobs.notice.${kind}`, { number: jobNumber })}
      </Text>
      <Text variant="small" color="text">
        {start && end ? `${dayName(date)}, ${formats.hours(start, end)}` : dayName(date)}
      </Text>
      {kind === 'moved' && !!truckName && (
        <Text variant="small" color="text">
          {truckName}
        </Text>
      )}
      {!!formerDate && <Text variant="small">{t('myJobs.was', { date: formats.date(formerDate) })}</Text>}
    </>
  );
  return (
    <Row pad={12} style={[styles.card, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon} size={24} color={tone} />
      {jobId ? (
        <Touchable onPress={() => onOpen(jobId)} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <Button
        size="large"
        label={t('myJobs.gotIt')}
        name={`${t('myJobs.gotIt')}: #${jobNumber}`}
        disabled={!useOnline()}
        onPress={() => answer.mutateAsync({ params: { id } })}
      />
    </Row>
  );
}

/** The changes that the person has not yet answered, soonest first. */
export function Notices({ notices, ...props }: Props & { notices: Notice[] }) {
  const { t } = useTranslation();
  const online = useOnline();
  const answer = useAnswerNotice();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? notices : notices.slice(0, SHOWN_AT_FIRST);
  return (
    <Stack aria-live="polite" gap={8} style={notices.length > 0 && styles.notices}>
      {shown.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} {...props} />
      ))}
      {shown.length < notices.length && (
        <Button
          kind="plain"
          size="small"
          icon="chevron-down"
          label={t('myJobs.moreNotices', { count: notices.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shown.length > SHOWN_AT_FIRST && (
        <Button
          kind="outlined"
          size="large"
          icon="checkmark-done-outline"
          label={t('myJobs.gotAll', { number: shown.length })}
          disabled={!online}
          onPress={() => Promise.all(shown.map(({ id }) => answer.mutateAsync({ params: { id } })))}
        />
      )}
      {notices.length > 0 && !online && <Text variant="small">{t('myJobs.answerOffline')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: 16, paddingBottom: 16 },
  card: { borderRadius: RADIUS.medium },
  words: { flex: 1, minHeight: TAP, justifyContent: 'center' },
});
