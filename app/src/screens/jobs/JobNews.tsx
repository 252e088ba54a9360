import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useGallery } from '@/hooks/api/media';
import { useUnreadReplies } from '@/hooks/api/messages';
import { useUnreadNotes } from '@/hooks/api/notes';
import { useLinkParams } from '@/navigation/useLinkParams';

function Damage({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const files = useGallery(jobId, { tag: 'damage' }).data?.filter(({ removedAt }) => !removedAt) ?? [];
  const [latest] = files;
  return (
    latest && (
      <Banner
        tone="warning"
        icon="bandage-outline"
        text={t('notes.damage', { count: files.length })}
        action={{
          label: t('notes.seeDamage'),
          onPress: () => navigation.navigate('Media', { jobId, mediaId: latest.id, tag: 'damage' }),
        }}
      />
    )
  );
}

/** Leads from the Overview to what a job's card announced, and to damage from the move. */
export function JobNews({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [, setParams] = useLinkParams<'section' | 'gallery'>();
  const replies = useUnreadReplies().find(({ id }) => id === job.id);
  const notes = useUnreadNotes(job.id);
  return (
    <>
      {replies && (
        <Banner
          tone="warning"
          icon="chatbubble-outline"
          text={t('messages.waiting', { count: replies.count })}
          action={{ label: t('messages.openThread'), onPress: () => setParams({ section: 'messages' }) }}
        />
      )}
      {notes && (
        <Banner
          icon="document-text-outline"
          text={t('notes.waiting', { count: notes.count })}
          action={{
            label: t('notes.read'),
            onPress: () => setParams({ section: 'notes', gallery: undefined }),
          }}
        />
      )}
      {['in_progress', 'completed'].includes(job.status) && <Damage jobId={job.id} />}
    </>
  );
}
