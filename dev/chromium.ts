import { environment } from '@walkboard/server/settings';
import which from 'which';

/** The headless shell comes first, as it is the quickest. */
const USUAL_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH } = environment();
  const names = CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Error('Cannot find Chromium.\nPut it on PATH, or set CHROMIUM_PATH to its program file.');
  return found;
}
