/** Ends a command with the reason in plain words, and no stack trace. */
export function exitWith(error: unknown): never {
  const { message, code, severity } = error as Error & { code?: string; severity?: string };
  const isDatabase = severity === 'FATAL' || code === 'ECONNREFUSED' || code === 'ENOTFOUND';
  console.error(isDatabase ? `DATABASE_URL does not lead to a database: ${message || code}.` : message);
  process.exit(1);
}
