const SYSTEMS = { ios: /iPhone|iPad|Macintosh/, android: /Android/ };

/** A browser on a phone can open that phone's own apps. An iPad calls itself a Mac, which has the same ones. */
export const phoneSystem: string =
  Object.entries(SYSTEMS).find(([, mark]) => mark.test(navigator.userAgent))?.[0] ?? 'web';
