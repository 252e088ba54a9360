import type { ThemeChoice } from '@/stores/preferences';

export function matchSystemParts(theme: ThemeChoice, language: string): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}

/** So that whoever signs in next starts on their own first screen. */
export function forgetOpenLink(): void {
  history.replaceState(null, '', '/app/');
}

/** Has the browser ask before it reloads or closes the page, until the result is called. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** Holds the browser's Back and Forward until the person agrees. A second press goes through. */
export function askBeforeBack(ask: () => Promise<boolean>): (() => void) | undefined {
  if (!('navigation' in window)) return undefined;
  function hold(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    void ask().then((yes) => yes && navigation.traverseTo(event.destination.key));
  }
  navigation.addEventListener('navigate', hold);
  return () => navigation.removeEventListener('navigate', hold);
}
