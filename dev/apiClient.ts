import { urlOf, type AnyInput, type Route } from '@walkboard/domain/api/route';
import { routes, type Input, type Reply, type RouteName } from '@walkboard/domain/api/routes';

export function formOf(fields: object, file: Blob): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  form.append('file', file, 'upload');
  return form;
}

/** Calls a running server from Node. The demo, the tests and the benchmark share it. */
export function apiClient(baseUrl: string, token?: string) {
  /** Any request, and its answer whatever the status. */
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer: unknown = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : await response.text();
    return { status: response.status, body: answer };
  }

  /** A route by its name, and its answer whatever the status. */
  function attempt<Name extends RouteName>(name: Name, input?: Input<Name>, file?: Blob) {
    const route: Route = routes[name];
    const { body, ...address } = (input as AnyInput | undefined) ?? {};
    return send(route.method, urlOf(route, address), file ? formOf(body ?? {}, file) : body);
  }

  /** A route by its name, and its reply. Throws if it is refused. */
  async function call<Name extends RouteName>(name: Name, input?: Input<Name>, file?: Blob) {
    const { status, body } = await attempt(name, input, file);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as Reply<Name>;
  }

  return { send, attempt, call };
}

/** Signs in as a person does. `readCode` finds the code that was just sent to them. */
export async function signIn(
  baseUrl: string,
  email: string,
  readCode: (email: string) => string | Promise<string>,
) {
  const guest = apiClient(baseUrl);
  await guest.call('requestCode', { body: { email } });
  const me = await guest.call('verifyCode', { body: { email, code: await readCode(email) } });
  return { ...me, ...apiClient(baseUrl, me.token) };
}

export type SignedIn = Awaited<ReturnType<typeof signIn>>;
