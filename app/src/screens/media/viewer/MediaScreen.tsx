import { useGallery, useInventoryPhotos } from '@/hooks/api/media';
import { useNotes } from '@/hooks/api/notes';
import { filterOf } from '../filterOf';
import { Viewer } from './Viewer';

/** Names the list that the file was opened from, so the viewer reads what is already on the device. */
export interface MediaLink {
  jobId: string;
  mediaId: string;
  noteId?: string;
  itemId?: string;
  pinned?: string;
  audience?: string;
  tag?: string;
}

function OfGallery(link: MediaLink) {
  return <Viewer {...link} query={useGallery(link.jobId, filterOf(link))} />;
}

function OfItem(link: MediaLink & { itemId: string }) {
  return <Viewer {...link} query={useInventoryPhotos(link.jobId, link.itemId)} />;
}

function OfNote(link: MediaLink) {
  const notes = useNotes(link.jobId, link.pinned ? { pinned: true } : filterOf(link));
  const note = notes.data?.find(({ id }) => id === link.noteId);
  const data = notes.data && (note?.attachments ?? []);
  return <Viewer {...link} query={{ ...notes, data, hasNextPage: !note && notes.hasNextPage }} />;
}

export function MediaScreen(link: MediaLink) {
  if (link.itemId) return <OfItem {...link} itemId={link.itemId} />;
  return link.noteId ? <OfNote {...link} /> : <OfGallery {...link} />;
}
