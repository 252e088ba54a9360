import axios from 'axios';
import type { Upload } from '@/api/httpTransport';
import type { ApiResponse } from '@/outside';
import { queuedBlob } from './queuedFiles.web';

export async function uploadFile({
  url,
  file,
  fields,
  headers,
  signal,
  onProgress,
}: Upload): Promise<ApiResponse> {
  const { status, data } = await axios.postForm<string>(
    url,
    { ...fields, file: await queuedBlob(file) },
    {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return { status, text: data };
}
