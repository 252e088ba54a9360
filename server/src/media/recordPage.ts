import type { Job } from '@walkboard/domain/api/records/job';
import { TAG_NAMES } from '@walkboard/domain/media';
import type { Audience } from '@walkboard/domain/notes';
import { ROLE_NAMES, type Role } from '@walkboard/domain/permissions';
import { nowInstant, type Instant } from '@walkboard/domain/time';
import escape from 'escape-html';
import type { NoteRow } from '../notes/readNotes';
import type { Acting } from '../scope';
import type { MediaRow } from './readMedia';

/** `path` is its place in the ZIP, and `itemName` the inventory item that it shows. */
export type RecordFile = MediaRow & { path: string; itemName: string | null };

const WORDS = {
  en: {
    title: 'Record of job',
    madeBy: 'Made by',
    item: 'Inventory item',
    notes: 'Notes',
    files: 'Photos and videos with no note',
    none: 'None.',
    office: 'Office only',
    written: 'Written',
    taken: 'Taken',
    received: 'Received',
    edited: 'Edited',
  },
  es: {
    title: 'Expediente del trabajo',
    madeBy: 'Preparado por',
    item: 'Artículo del inventario',
    notes: 'Notas',
    files: 'Fotos y videos sin nota',
    none: 'No hay.',
    office: 'Solo oficina',
    written: 'Escrita',
    taken: 'Captura',
    received: 'Recepción',
    edited: 'Editada',
  },
};

const STYLE = `
body { font: 15px/1.45 system-ui, sans-serif; color: #333; max-width: 52rem; margin: 2rem auto; padding: 0 1rem }
h1, h2, a { color: #0458ab }
h1 { margin-bottom: 0.25rem }
h2 { border-bottom: 2px solid; break-after: avoid }
p { margin: 0.2rem 0; white-space: pre-wrap; overflow-wrap: anywhere }
small { display: block; color: #545257 }
article { padding: 0.75rem 0; border-bottom: 1px solid #ddd }
section { display: grid; grid-template-columns: repeat(auto-fill, minmax(17rem, 1fr)); gap: 0 1.5rem }
figure { margin: 0.75rem 0 }
figure, header { break-inside: avoid }
img { display: block; width: 100%; height: 18rem; margin-bottom: 0.4rem; object-fit: contain; object-position: left }
mark { background: #fff3dc; color: #8a5200; padding: 0 0.4rem }`;

/** The printable page at the top of a job's record. It stands alone, with no script and no network. */
export function recordPage(
  { actor, company }: Acting,
  { job, notes, files }: { job: Job; notes: NoteRow[]; files: RecordFile[] },
): string {
  const words = WORDS[actor.language];
  const locale = `${actor.language}-${company.country}`;
  const calendar = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeZone: 'UTC' });
  const dates = [...new Set(job.days.map(({ date }) => calendar.format(new Date(date))))];
  // A claim is read years later and elsewhere, so every time carries its year and zone.
  const clock = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: company.timezone,
  });
  const when = (label: string, at: Instant | null) =>
    at ? `<small>${escape(label)}: ${clock.format(new Date(at))}</small>` : '';
  const who = (name: string, role: Role, audience: Audience) =>
    `<b>${escape(name)}</b> · ${ROLE_NAMES[actor.language][role]} ${audience === 'office' ? `<mark>${words.office}</mark>` : ''}`;

  const fileBlock = (file: RecordFile) => `<figure>
${file.type === 'photo' ? `<img src="${escape(file.path)}" alt="${escape(file.caption ?? '')}">` : ''}
<figcaption>
<p>${escape([file.tag && TAG_NAMES[file.tag][actor.language], file.caption].filter(Boolean).join(': '))}</p>
${file.itemName ? `<p>${words.item}: ${escape(file.itemName)}</p>` : ''}
${who(file.uploaderName, file.uploaderRole, file.audience)}
${when(words.taken, file.capturedAt)}${when(words.received, file.createdAt)}
<small><a href="${escape(file.path)}">${escape(file.path)}</a></small>
</figcaption>
</figure>`;

  function filesOf(noteId: string | null) {
    const blocks = files.filter((file) => file.noteId === noteId).map(fileBlock);
    return blocks.length > 0 ? `<section>${blocks.join('\n')}</section>` : '';
  }

  const noteBlock = (note: NoteRow) => `<article>
<header>
${who(note.authorName, note.authorRole, note.audience)}
<p>${escape(note.text)}</p>
${when(words.written, note.createdAt)}${when(words.received, note.receivedAt)}${when(words.edited, note.editedAt)}
</header>
${filesOf(note.id)}
</article>`;

  return `<!doctype html>
<html lang="${actor.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title} #${job.number}</title>
<style>${STYLE}</style>
<h1>${words.title} #${job.number}</h1>
<p><b>${escape(company.name)}</b> · ${escape(job.customer.name)}</p>
<p>${dates.join(' · ')}</p>
${job.addresses.map(({ line }) => `<p>${escape(line)}</p>`).join('')}
${when(`${words.madeBy} ${actor.name}`, nowInstant())}
<h2>${words.notes}</h2>
${notes.map(noteBlock).join('\n') || words.none}
<h2>${words.files}</h2>
${filesOf(null) || words.none}
</html>`;
}
