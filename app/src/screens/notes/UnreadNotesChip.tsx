import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useUnreadNotes } from '@/hooks/api/notes';

export function UnreadNotesChip({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const unread = useUnreadNotes(jobId);
  return (
    unread && (
      <Chip tone="info" icon="document-text-outline" label={t('notes.unread', { count: unread.count })} />
    )
  );
}
