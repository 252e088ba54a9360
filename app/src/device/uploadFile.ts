import { UploadType } from 'expo-file-system';
import type { Upload } from '@/api/httpTransport';
import type { ApiResponse } from '@/outside';
import { queuedFile } from './queuedFiles';

export async function uploadFile({
  url,
  file,
  fields,
  headers,
  signal,
  onProgress,
}: Upload): Promise<ApiResponse> {
  const { status, body } = await queuedFile(file).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, text: body };
}
