import { finished } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import type { Words } from '@walkboard/domain/language';
import { LARGEST_BYTES, megabytesOf } from '@walkboard/domain/media';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import type { FileStore, StagedFile } from '../outside/files';
import { paced } from './paced';
import { invalid, Refusal } from './refusal';

/** A file's bytes as they arrive. It ends well only if the whole request was in order. */
export type UploadStream = AsyncGenerator<Buffer, void>;
type FileParts = AsyncIterator<MultipartFile, undefined>;

/** As much as file-type needs to tell what a file is. */
const HEAD_BYTES = 4100;

const diskFull = () =>
  new Refusal(507, 'storage_full', {
    en: "The server's disk is full. The file is not stored yet; send it again once there is room.",
    es: 'El disco del servidor está lleno. El archivo aún no se guardó; envíalo de nuevo cuando haya espacio.',
  });

const cutShort = () =>
  invalid('file', {
    en: 'The upload ended before the file did',
    es: 'La subida terminó antes que el archivo',
  });

const outOfOrder = () =>
  invalid('file', {
    en: 'Send the fields first, and then one file',
    es: 'Envía primero los campos y después un solo archivo',
  });

const tooLarge = (limit: number) =>
  new Refusal(413, 'too_large', {
    en: `This file is over the limit of ${megabytesOf(limit)} MB.`,
    es: `Este archivo supera el límite de ${megabytesOf(limit)} MB.`,
  });

/** A browser reads no answer until it has sent its whole request, so what is left of that is let through. */
async function dropRest({ raw, headers }: FastifyRequest) {
  raw.unpipe().resume();
  const closesWithAnswer = raw.httpVersion === '1.0' || headers.connection?.toLowerCase() === 'close';
  if (closesWithAnswer) await finished(raw).catch(() => undefined);
}

async function filePart(parts: FileParts) {
  const { value: part } = await parts.next().catch((error: Error) => {
    throw 'statusCode' in error ? outOfOrder() : invalid('file', { en: error.message, es: error.message });
  });
  if (part?.fieldname === 'file') return part;
  throw invalid('file', { en: 'This is required', es: 'Este dato es obligatorio' });
}

/** The fields that have arrived so far. */
function fieldsOf({ fields }: MultipartFile) {
  return Object.values(fields)
    .flat()
    .flatMap((part) =>
      part?.type === 'field' && part.value !== '' ? [[part.fieldname, part.value] as const] : [],
    );
}

async function* chunksOf(part: MultipartFile, rest: FileParts, fieldCount: number): UploadStream {
  try {
    for await (const chunk of part.file) yield chunk as Buffer;
  } catch {
    throw cutShort();
  }
  if (part.file.truncated) throw tooLarge(LARGEST_BYTES.video);
  // A second file or a late field would otherwise be dropped without a word.
  const after = await rest.next().catch(() => undefined);
  if (!after?.done || fieldsOf(part).length > fieldCount) throw outOfOrder();
}

/** Hands `use` the fields of a multipart request, and the stream of the part `file` that follows them. */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (fields: Record<string, unknown>, file: UploadStream) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'unsupported_type', {
      en: 'Send multipart/form-data.',
      es: 'Envía multipart/form-data.',
    });
  }
  try {
    const parts: FileParts = request.files();
    const part = await filePart(parts);
    const fields = fieldsOf(part);
    return await use(Object.fromEntries(fields), chunksOf(part, parts, fields.length));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ENOSPC' || code === 'EDQUOT' ? diskFull() : error;
  } finally {
    await dropRest(request);
  }
}

/** file-type gives up on a TIFF whose directory lies beyond `head`, and most programs write it at the end. */
async function typeOf(head: Buffer) {
  const type = await fileTypeFromBuffer(head).catch(() => undefined);
  const isTiff = ['II*\0', 'MM\0*'].includes(head.toString('latin1', 0, 4));
  return type ?? (isTiff ? { mime: 'image/tiff', ext: 'tif' } : undefined);
}

interface Accepted {
  /** The most bytes that a file of this type may have, or undefined if the type is not taken. */
  limitFor: (mimeType: string) => number | undefined;
  wrongType: Words;
}

export interface ReceivedFile extends StagedFile {
  mimeType: string;
  extension: string;
}

/**
 * Streams an upload to disk, with its type read from its content, and deletes it after `use` unless that
 * keeps it. Call `keepAs` last in the transaction that inserts the record: of two uploads with one id,
 * only the one whose insert succeeds then reaches the stored file.
 */
export async function receiveFile<Result>(
  { file, services }: { file: UploadStream; services: { files: FileStore } },
  { limitFor, wrongType }: Accepted,
  use: (received: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await file.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  const type = await typeOf(head);
  const limit = type && limitFor(type.mime);
  if (!type || !limit) throw new Refusal(415, 'unsupported_type', wrongType);

  async function* upTo(most: number) {
    let bytes = head.length;
    yield head;
    for await (const chunk of file) {
      bytes += chunk.length;
      if (bytes > most) throw tooLarge(most);
      yield chunk;
    }
  }

  const staged = await services.files.stage(paced(upTo(limit)));
  try {
    return await use({ ...staged, mimeType: type.mime, extension: type.ext });
  } finally {
    await staged.discard();
  }
}
