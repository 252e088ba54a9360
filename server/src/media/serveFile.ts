import { downloadNameOf } from '@walkboard/domain/media';
import type { FastifyReply } from 'fastify';
import { notFound, Refusal } from '../http/refusal';
import { requireReadable } from '../notes/access';
import { linkHolder, type LinkCall } from './fileLinks';
import { fileKey, findMedia, thumbnailKey } from './readMedia';

type FileCall = LinkCall & { reply: FastifyReply; params: { id: string }; query: { download?: boolean } };

/** The one range that a header asks for. Any other header is ignored, as HTTP allows. */
function rangeOf(header: string | undefined, size: number) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!first) return last ? { start: Math.max(size - Number(last), 0), end: size - 1 } : undefined;
  return { start: Number(first), end: Math.min(last ? Number(last) : size, size - 1) };
}

async function linkedMedia(call: FileCall) {
  const holder = await linkHolder(call);
  const media = await findMedia(holder, call.params.id);
  return { media, job: await requireReadable(holder, media) };
}

export async function serveFile(call: FileCall) {
  const { media, job } = await linkedMedia(call);
  const { reply, request, services, query } = call;
  const range = rangeOf(request.headers.range, media.bytes);
  if (range && range.start > range.end) {
    reply.header('content-range', `bytes */${media.bytes}`);
    throw new Refusal(416, 'range_not_satisfiable', {
      en: 'The file has no such range.',
      es: 'El archivo no tiene ese rango.',
    });
  }
  const content = await services.files.read(fileKey(media), range);
  const name = downloadNameOf(job, media);
  reply.type(media.mimeType).headers({
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : media.bytes,
    'content-disposition': `${query.download ? 'attachment' : 'inline'}; filename="${name}"`,
  });
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${media.bytes}`);
  return content;
}

export async function serveThumbnail(call: FileCall) {
  const { media } = await linkedMedia(call);
  if (media.type !== 'photo') throw notFound();
  return call.services.files.read(thumbnailKey(media));
}
