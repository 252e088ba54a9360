import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { useCan } from '@/hooks/useAccount';
import type { ShownNote } from '@/offline/pendingNotes';
import { ThumbnailStrip } from '../media/Thumbnail';
import { CardCorner, FeedCard } from './FeedCard';
import { RefusalNotice, StandingChips } from './marks';
import { NoteText } from './NoteText';

interface Props {
  note: ShownNote;
  onOpenMedia: (mediaId: string) => void;
  onVersions: () => void;
  /** Left out if there is nothing that this person can do with the note. */
  onMenu?: () => void;
}

export function NoteCard({ note, onOpenMedia, onVersions, onMenu }: Props) {
  const { t } = useTranslation();
  const hasMarks = useCan('notes.office') || !!(note.pinnedAt ?? note.pending ?? note.editedAt);
  const menu = onMenu && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('notes.actions', { name: note.authorName })}
      onPress={onMenu}
    />
  );
  return (
    <FeedCard entry={note} menu={menu}>
      <NoteText key={note.id} text={note.text} />
      <ThumbnailStrip files={note.attachments} onOpen={onOpenMedia} />
      <RefusalNotice item={note.pending} />
      {hasMarks && (
        <Row>
          <Row wrap grow gap={4}>
            <StandingChips record={note} />
            {note.pending && <PendingBadge item={note.pending} />}
          </Row>
          {!!note.editedAt && (
            <CardCorner>
              <Button kind="plain" size="small" label={t('notes.edited')} onPress={onVersions} />
            </CardCorner>
          )}
        </Row>
      )}
    </FeedCard>
  );
}
