import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from './refusal';

export type UploadStream = MultipartFile['file'];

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
  const part = await request.file();
  if (part?.fieldname !== 'file')
    throw invalid('file', { en: 'This is required', es: 'Este dato es obligatorio' });
  const fields = Object.values(part.fields)
    .flat()
    .flatMap((other) =>
      other?.type === 'field' && other.value !== '' ? [[other.fieldname, other.value] as const] : [],
    );
  try {
    return await use(Object.fromEntries(fields), part.file);
  } finally {
    part.file.resume();
  }
}
