import { SERVER_TIME_HEADER, urlOf, type Route } from '@walkboard/domain/api/route';
import { routes } from '@walkboard/domain/api/routes';
import axios from 'axios';
import { AppState } from 'react-native';
import { uploadFile } from '@/device/uploadFile';
import type { ApiRequest, Transport } from '@/outside';

const CALL_TIMEOUT_MS = 20_000;
/** A video on a weak signal may take an hour, so only silence ends an upload. */
const UPLOAD_SILENCE_MS = 120_000;

export interface Upload {
  url: string;
  file: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sent: number) => void;
}

async function upload(url: string, file: string, { input, headers, signal, onProgress }: ApiRequest) {
  const filled = Object.entries(input.body ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  const stop = new AbortController();
  const abort = () => stop.abort();
  let silence: ReturnType<typeof setTimeout> | undefined;
  // iOS goes on sending while the app sleeps and hears no progress, so only silence in front counts.
  function expectProgress() {
    clearTimeout(silence);
    silence = setTimeout(() => AppState.currentState !== 'background' && abort(), UPLOAD_SILENCE_MS);
  }
  expectProgress();
  const appState = AppState.addEventListener('change', expectProgress);
  signal?.addEventListener('abort', abort);
  try {
    return await uploadFile({
      url,
      file,
      headers,
      fields: Object.fromEntries(filled.map(([name, value]) => [name, String(value)])),
      signal: stop.signal,
      onProgress(sent) {
        expectProgress();
        onProgress?.(sent);
      },
    });
  } finally {
    clearTimeout(silence);
    appState.remove();
    signal?.removeEventListener('abort', abort);
  }
}

export function httpTransport(apiUrl: string): Transport {
  return async (request) => {
    const route: Route = routes[request.name];
    const url = apiUrl + urlOf(route, request.input);
    if (request.file) return upload(url, request.file, request);
    const { status, data, headers } = await axios.request<string>({
      url,
      method: route.method,
      data: route.method === 'GET' ? undefined : (request.input.body ?? {}),
      headers: request.headers,
      signal: request.signal,
      timeout: CALL_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, text: data, serverTime: Number(headers[SERVER_TIME_HEADER]) || undefined };
  };
}
