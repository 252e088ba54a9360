import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import type { Audience } from '@walkboard/domain/notes';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { List, type ListRef } from '@/components/List';
import { MenuSheet } from '@/components/Sheet';
import { useMarkNotesRead } from '@/hooks/api/notes';
import { useCan } from '@/hooks/useAccount';
import type { ShownNote } from '@/offline/pendingNotes';
import { BurstCard } from './BurstCard';
import { OnlyOwnShown } from './marks';
import { NoteCard } from './NoteCard';
import { EditNoteSheet, VersionsSheet } from './NoteSheets';
import { useFeed, type FeedEntry } from './useFeed';
import { useNoteActions } from './useNoteActions';

interface Props {
  job: Job;
  audience?: Audience;
  header: ReactNode;
  listRef: Ref<ListRef<FeedEntry>>;
  onWrite: () => void;
}

export function NoteFeed({ job, audience, header, listRef, onWrite }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readsOffice = useCan('notes.office');
  const query = useFeed(job.id, audience);
  const [open, setOpen] = useState<{ sheet: 'menu' | 'edit' | 'versions'; note: ShownNote }>();
  const actionsFor = useNoteActions((note) => setOpen({ sheet: 'edit', note }));
  const close = () => setOpen(undefined);
  useMarkNotesRead(job.id, !audience && query.isSuccess && query.fetchStatus === 'idle');

  function cardOf(entry: FeedEntry) {
    const openMedia = (mediaId: string, noteId?: string) =>
      navigation.navigate('Media', { jobId: job.id, mediaId, noteId, audience });
    if ('files' in entry) return <BurstCard burst={entry} onOpenMedia={openMedia} />;
    return (
      <NoteCard
        note={entry}
        onOpenMedia={(mediaId) => openMedia(mediaId, entry.id)}
        onVersions={() => setOpen({ sheet: 'versions', note: entry })}
        onMenu={actionsFor(entry).length > 0 ? () => setOpen({ sheet: 'menu', note: entry }) : undefined}
      />
    );
  }

  return (
    <>
      <List
        cards
        ref={listRef}
        query={query}
        filtered={!!audience}
        header={
          <>
            {header}
            <OnlyOwnShown query={query} />
          </>
        }
        empty={{
          icon: 'document-text-outline',
          title: t('notes.empty'),
          hint: t(readsOffice ? 'notes.officeEmptyHint' : 'notes.emptyHint'),
          action: { label: t('notes.write'), onPress: onWrite },
        }}
        renderItem={cardOf}
      />
      {open?.sheet === 'menu' && (
        <MenuSheet
          title={t('notes.menu', { name: open.note.authorName })}
          actions={actionsFor(open.note)}
          onClose={close}
        />
      )}
      {open?.sheet === 'edit' && <EditNoteSheet job={job} note={open.note} onClose={close} />}
      {open?.sheet === 'versions' && <VersionsSheet note={open.note} onClose={close} />}
    </>
  );
}
