export interface RefusalBody {
  code: string;
  /** In the person's language, ready to show. */
  message: string;
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

/** A call that did not succeed. Status 0 means that our server never answered. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    // The server's own summary begins each problem with its field's name in the API, which means nothing on a screen.
    super(body.fields ? Object.values(body.fields).join('; ') : body.message);
  }
}

/** Whether the server said no, so that sending the same again is of no use. With `code`, for that reason. */
export function isRefusal(error: unknown, code?: string): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  if (code) return error.body.code === code;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Whether the record is gone, or no longer this person's to read. */
export function isOutOfReach(error: unknown): boolean {
  return isRefusal(error, 'forbidden') || isRefusal(error, 'not_found');
}

/** Whether the person has lost their account, and not only this sign-in. */
export const isDeactivation = ({ body }: ApiError): boolean => body.deactivated === true;
