import type { contractRoutes } from '@walkboard/domain/api/contract';
import { isClosed } from '@walkboard/domain/status';
import sharp from 'sharp';
import { claimedTime, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import type { Call } from '../http/handlers';
import { idInUse, invalid, Refusal } from '../http/refusal';
import { receiveFile } from '../http/upload';
import { deliverableJob } from '../jobs/access';
import { announce } from '../live/events';
import type { StagedFile } from '../outside/files';
import { inTransaction } from '../scope';
import { draftContract, signatureKey, withSignatureLink } from './contracts';
import { checkMadeInTime } from './lateness';

type Upload = Call<typeof contractRoutes.signContract>;

const LARGEST_BYTES = 5 * 1024 * 1024;
const MOST_PIXELS = 16_000_000;
/** A channel darker than this, out of 255, is ink. */
const PALEST_INK = 240;

const PICTURES = {
  limitFor: (mimeType: string) => (/^image\/(png|jpeg)$/.test(mimeType) ? LARGEST_BYTES : undefined),
  wrongType: {
    en: 'A signature must be a whole PNG or JPEG picture of at most 16 megapixels.',
    es: 'La firma debe ser una imagen PNG o JPEG completa, de 16 megapíxeles como máximo.',
  },
};

/** The signature as a PNG on white, with no metadata. */
async function onPaper(path: string): Promise<Buffer> {
  const picture = await sharp(path, { autoOrient: true, limitInputPixels: MOST_PIXELS })
    .flatten({ background: 'white' })
    .png()
    .toBuffer()
    .catch(() => {
      throw new Refusal(415, 'unsupported_type', PICTURES.wrongType);
    });
  const { channels } = await sharp(picture).stats();
  if (channels.some(({ min }) => min < PALEST_INK)) return picture;
  throw invalid('file', { en: 'The signature is empty', es: 'La firma está vacía' });
}

function commit(call: Upload, signed: Pick<Row<'contracts'>, 'bodyText' | 'signedAt'>, picture: StagedFile) {
  const { id, signerName } = call.body;
  return inTransaction(call, async (acting) => {
    const job = await lockRecord(acting, 'jobs', call.params.id);
    const repeat = await findRepeat(acting, 'contracts', id);
    if (repeat) return repeat;
    checkMadeInTime(job, signed.signedAt);
    const row = {
      ...newRecord(acting, id),
      ...signed,
      signerName,
      jobId: job.id,
      late: isClosed(job.status),
    };
    await acting.db.insertInto('contracts').values(row).execute();
    await announce(acting, 'contract', { jobId: job.id });
    await picture.keepAs(signatureKey(row));
    return row;
  });
}

export async function storeSignature(call: Upload) {
  const { body, params, services } = call;
  const repeat = await findRepeat(call, 'contracts', body.id);
  const signedAt = repeat?.signedAt ?? claimedTime(body.signedAt);
  const { job, mayRead } = await deliverableJob(call, params.id, signedAt);

  const row =
    repeat ??
    (await receiveFile(call, PICTURES, async ({ path }) => {
      const bodyText = body.bodyText ?? (await draftContract(call, job)).bodyText;
      const picture = await services.files.stage([await onPaper(path)]);
      return commit(call, { bodyText, signedAt }, picture).finally(() => picture.discard());
    }));
  if (row.jobId !== job.id) throw idInUse();
  return mayRead ? withSignatureLink(call, row) : { ...row, bodyText: '', signatureUrl: null };
}
