import { useNavigation } from '@react-navigation/native';
import { minutesBetween } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useUnseenDamage } from '@/hooks/api/media';
import { useAllUnreadNotes } from '@/hooks/api/notes';
import { useNow } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobsDigest } from '../today/JobsDigest';
import { ListDigest } from '../today/ListDigest';

/** Long enough for Friday evening's note to be news on Monday morning. */
const NEWS_MINUTES = 3 * 24 * 60;

export function UnseenDamage() {
  const { t } = useTranslation();
  return (
    <JobsDigest
      tone="danger"
      icon="bandage-outline"
      title={t('notes.damageTitle')}
      countText={(count) => t('notes.newDamage', { count })}
      jobs={useUnseenDamage().map(({ jobId, jobNumber, ...rest }) => ({
        ...rest,
        id: jobId,
        number: jobNumber,
      }))}
      section="notes"
    />
  );
}

/** New notes on jobs that have no card on Today to show them, such as yesterday's. */
export function NotesOnOtherJobs({ listedIds }: { listedIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openJob } = useOpenJob();
  const now = useNow();
  const jobs = useAllUnreadNotes().filter(
    ({ jobId, latestAt }) => !listedIds.includes(jobId) && minutesBetween(latestAt, now) < NEWS_MINUTES,
  );
  const [first, second] = jobs;
  return (
    first && (
      <ListDigest
        tone="info"
        icon="document-text-outline"
        title={t('notes.onOtherJobs', { count: jobs.reduce((sum, { count }) => sum + count, 0) })}
        details={[]}
        onPress={() =>
          second ? navigation.navigate('Tabs', { screen: 'Notes' }) : openJob(first.jobId, 'notes')
        }
      />
    )
  );
}
