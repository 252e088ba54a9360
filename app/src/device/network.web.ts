/** NetInfo's browser build misses these two events wherever `navigator.connection` exists. */
export function watchNetwork(_apiUrl: string, listener: (connected: boolean) => void): () => void {
  const stop = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
