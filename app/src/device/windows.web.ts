import type { Windows } from '@/outside';

/** Told through storage, so that the news never reaches another tab ahead of what was stored before it. */
export const windows: Windows = {
  alone: async (name, work) => await navigator.locks.request(name, work),
  tell: (what) => localStorage.setItem(`news/${what}`, crypto.randomUUID()),
  hear(what, listener) {
    const stop = new AbortController();
    addEventListener('storage', ({ key }) => key === `news/${what}` && listener(), { signal: stop.signal });
    return () => stop.abort();
  },
};
