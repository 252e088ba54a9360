import { useNavigation } from '@react-navigation/native';
import { minutesBetween } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { useUnseenDamage } from '@/hooks/api/media';
import { useUnreadReplies } from '@/hooks/api/messages';
import { useAllUnreadNotes } from '@/hooks/api/notes';
import { useNow } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobsDigest } from './JobsDigest';
import { ListDigest } from './ListDigest';

/** Long enough for Friday evening's note to be news on Monday morning. */
const NEWS_MINUTES = 3 * 24 * 60;

/** New notes on jobs that have no card on Today to show them, such as yesterday's. */
function useNotesOnOtherJobs(listedIds: string[] | undefined) {
  const now = useNow();
  return useAllUnreadNotes().filter(
    ({ jobId, latestAt }) =>
      listedIds && !listedIds.includes(jobId) && minutesBetween(latestAt, now) < NEWS_MINUTES,
  );
}

/** Unread replies, damage photos and notes. They share one row, so that the day's moves stay in view. */
export function NewsDigests({ listedIds }: { listedIds: string[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openJob } = useOpenJob();
  const [replies, damage, notes] = [useUnreadReplies(), useUnseenDamage(), useNotesOnOtherJobs(listedIds)];
  const kinds = [replies, damage, notes].filter(({ length }) => length > 0).length;
  const noteCount = notes.reduce((sum, { count }) => sum + count, 0);
  const [noted, alsoNoted] = notes;
  if (kinds === 0) return null;
  return (
    <Row wrap align="stretch">
      <JobsDigest
        tone="warning"
        icon="chatbubbles-outline"
        title={t('messages.unreadTitle')}
        countText={(count) => t('messages.unread', { count })}
        tileLabel={kinds > 1 ? t('messages.unreadTile') : undefined}
        jobs={replies}
        section="messages"
      />
      <JobsDigest
        tone="danger"
        icon="bandage-outline"
        title={t('notes.damageTitle')}
        countText={(count) => t('notes.newDamage', { count })}
        tileLabel={kinds > 1 ? t('notes.damageTile') : undefined}
        jobs={damage.map(({ jobId, jobNumber, ...rest }) => ({ ...rest, id: jobId, number: jobNumber }))}
        section="notes"
      />
      {noted && (
        <ListDigest
          tone="info"
          icon="document-text-outline"
          title={t('notes.onOtherJobs', { count: noteCount })}
          details={[]}
          tile={kinds > 1 ? { label: t('notes.otherJobsTile'), count: noteCount } : undefined}
          onPress={() =>
            alsoNoted ? navigation.navigate('Tabs', { screen: 'Notes' }) : openJob(noted.jobId, 'notes')
          }
        />
      )}
    </Row>
  );
}
