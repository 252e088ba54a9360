import { environment } from '@walkboard/server/settings';
import which from 'which';

export function findChromium() {
  const { CHROMIUM_PATH } = environment();
  const names = CHROMIUM_PATH ? [CHROMIUM_PATH] : ['chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Error('Cannot find Chromium.\nPut it on PATH, or set CHROMIUM_PATH to its program file.');
  return found;
}
