import { PassThrough, type Readable } from 'node:stream';
import { mediaRoutes } from '@walkboard/domain/api/media';
import { AUDIENCES } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { toWallClock } from '@walkboard/domain/time';
import { ZipFile } from 'yazl';
import { isAnyOf } from '../db/expressions';
import type { Call } from '../http/handlers';
import { forbidden } from '../http/refusal';
import { visibleJob } from '../jobs/access';
import { readJob } from '../jobs/readJobs';
import { requireAudience } from '../notes/access';
import { selectNotes } from '../notes/readNotes';
import type { FileStore } from '../outside/files';
import { fileLink, linkHolder } from './fileLinks';
import { fileKey, selectMedia } from './readMedia';
import { recordPage, type RecordFile } from './recordPage';

const zipNameOf = (job: { number: number }) => `job-${job.number}-record.zip`;

export async function createRecordLink(call: Call<typeof mediaRoutes.createRecordLink>) {
  const job = await visibleJob(call, call.params.id);
  if (call.body.includeOffice) requireAudience(call.actor, 'office');
  // In the path, which the link seals, so that a link to the crew's part cannot be widened.
  const reach = call.body.includeOffice ? 'all' : 'crew';
  return { url: fileLink(call, mediaRoutes.getJobRecord, { id: job.id, reach }), fileName: zipNameOf(job) };
}

/** Opens one file at a time, as fast as the reader takes them. */
function zipOf(store: FileStore, page: string, files: RecordFile[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error) => output.destroy(error);
  let reading: Readable | undefined;
  zip.on('error', fail);
  output.on('close', () => reading?.destroy());

  zip.addBuffer(Buffer.from(page), 'record.html');
  for (const file of files) {
    const options = { compress: false, size: file.bytes, mtime: new Date(file.capturedAt) };
    zip.addReadStreamLazy(file.path, options, (give) => {
      store.read(fileKey(file)).then((content) => {
        reading = content.on('error', fail);
        if (output.destroyed) content.destroy();
        else give(null, content);
      }, fail);
    });
  }
  zip.end();
  return output;
}

export async function getJobRecord(call: Call<typeof mediaRoutes.getJobRecord>) {
  const holder = await linkHolder(call);
  const { db, actor, company } = holder;
  const includesOffice = call.params.reach === 'all';
  if (!can(actor, mediaRoutes.createRecordLink.access)) throw forbidden();
  if (includesOffice) requireAudience(actor, 'office');
  const audiences = includesOffice ? AUDIENCES : ['crew'];

  const job = await readJob(holder, call.params.id);
  const notes = await selectNotes(db, { withRemoved: false })
    .where('notes.jobId', '=', job.id)
    .where(isAnyOf('notes.audience', audiences))
    .orderBy('notes.createdAt')
    .execute();
  const media = await selectMedia(db, { withRemoved: false })
    .leftJoin('inventory_items', 'inventory_items.id', 'media.inventoryItemId')
    .leftJoin('catalog_items', 'catalog_items.id', 'inventory_items.catalogItemId')
    .select('catalog_items.name as itemName')
    .where('media.jobId', '=', job.id)
    .where(isAnyOf('media.audience', audiences))
    .orderBy('media.capturedAt')
    .orderBy('media.id')
    .execute();
  const files = media.map((file, index) => {
    const { date, time } = toWallClock(file.capturedAt, company.timezone);
    const name = [String(index + 1).padStart(3, '0'), date, time.replace(':', ''), file.tag ?? file.type];
    return { ...file, path: `files/${name.join('_')}.${file.extension}` };
  });

  call.reply.header('content-disposition', `attachment; filename="${zipNameOf(job)}"`);
  return zipOf(call.services.files, recordPage(holder, { job, notes, files }), files);
}
