import { fileURLToPath } from 'node:url';

/** Holds for this file in src/ and for the bundle in dist/ alike, as both are one folder below the server's. */
const fromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const BUILT_APP = fromServer('../app/dist');
export const BUILT_PAGES = fromServer('dist/pages');
