import type { Route } from '@walkboard/domain/api/route';
import { routes, type Input, type Reply, type RouteName } from '@walkboard/domain/api/routes';
import { z } from 'zod';
import { i18n } from '@/languages/i18n';
import type { ApiRequest, ApiResponse, Transport } from '@/outside';
import { ApiError } from './ApiError';

export type Call = <Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options?: Pick<ApiRequest, 'file' | 'onProgress' | 'signal'>,
) => Promise<Reply<Name>>;

const refusalBody = z.looseObject({ code: z.string(), message: z.string() });

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const unreachable = () => new ApiError(0, { code: 'unreachable', message: i18n.t('common.unreachable') });

/** A Wi-Fi login page answers too, with any status. Only a body in our own form counts as the server's word. */
function read(route: Route, { status, text }: ApiResponse): unknown {
  const body = jsonOf(text);
  if (status < 300) {
    const schema = route.method === 'GET' || typeof route.reply === 'string' ? z.object() : route.reply;
    return schema.safeParse(body).success ? body : unreachable();
  }
  const refusal = refusalBody.safeParse(body).data;
  if (refusal) return new ApiError(status, refusal);
  return status === 413
    ? new ApiError(413, { code: 'too_large', message: i18n.t('common.tooLarge') })
    : unreachable();
}

interface ClientOptions {
  token?: string;
  /** Hears how each call ended: with its error, or with null for success. */
  onOutcome?: (error: ApiError | null) => void;
}

/** The one way to call the server, typed by the route table. It throws `ApiError`. */
export function createClient(transport: Transport, { token, onOutcome }: ClientOptions = {}): Call {
  return async (name, input, options) => {
    const headers = { 'accept-language': i18n.language, ...(token && { authorization: `Bearer ${token}` }) };
    const outcome = await transport({ name, input, headers, ...options }).then(
      (response) => read(routes[name], response),
      unreachable,
    );
    if (!options?.signal?.aborted) onOutcome?.(outcome instanceof ApiError ? outcome : null);
    if (outcome instanceof ApiError) throw outcome;
    return outcome as Reply<typeof name>;
  };
}
