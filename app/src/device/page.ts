import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/stores/preferences';

/** Makes the system's own parts, such as pickers and keyboards, follow the app's theme. */
export function matchSystemParts(theme: ThemeChoice, _language: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

/** A phone has no address bar to clear. */
export function forgetOpenLink(): void {}

/** A phone gives an app no say in being closed. */
export function askBeforeUnload(): (() => void) | undefined {
  return undefined;
}

/** A phone's Back goes to the open sheet, which asks by itself. */
export function askBeforeBack(_ask: () => Promise<boolean>): (() => void) | undefined {
  return undefined;
}
