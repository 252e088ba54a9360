import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { RADIUS } from '@/constants/theme';
import { useNotes } from '@/hooks/api/notes';
import { themedStyles } from '@/hooks/useColors';
import { ThumbnailStrip } from '../media/Thumbnail';
import { NoteText } from './NoteText';

/** What the office wants a crew to read first. */
export function PinnedNotes({ job }: { job: Job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return useNotes(job.id, { pinned: true }).data?.map((note) => (
    <Stack key={note.id} role="note" gap={4} pad={12} style={styles.note}>
      <IconLine icon="pin" color="info" lines={1}>
        {t('notes.pinnedBy', { name: note.authorName })}
      </IconLine>
      <NoteText text={note.text} />
      <ThumbnailStrip
        files={note.attachments}
        onOpen={(mediaId) =>
          navigation.navigate('Media', { jobId: job.id, mediaId, noteId: note.id, pinned: 'true' })
        }
      />
    </Stack>
  ));
}

const useStyles = themedStyles((colors) => ({
  note: { borderRadius: RADIUS.medium, backgroundColor: colors.infoTint },
}));
