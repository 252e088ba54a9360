import type { View } from 'react-native';

/** A screen, a pane, a sheet or a dialog. */
export const PLACE = '[data-place], [aria-modal]';
const CHOICE = '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

export const isUnderDialog = () => document.querySelector('[aria-modal="true"]') !== null;

/** What last had the focus in each screen, pane and sheet, the latest first. */
let trail: HTMLElement[] = [];

addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  const place = target.closest(PLACE);
  trail = [target, ...trail.filter((earlier) => earlier.isConnected && earlier.closest(PLACE) !== place)];
});

/** If what had the focus is gone, gives it to what had it before. */
export function returnFocus(): void {
  // What is hidden or gone does not take it.
  for (const element of trail)
    if (document.activeElement === document.body) element.focus({ preventScroll: true });
}

/** Moves the focus into a screen or pane that has opened. Call the result once it has closed. */
export function enterPlace(place: View | null): (() => void) | undefined {
  if (!(place instanceof HTMLElement)) return undefined;
  const element: HTMLElement = place;
  element.dataset.place = '';
  element.tabIndex = -1;
  if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
  return returnFocus;
}

/** Dialogs close as the key comes up. So this waits for that too, or one press would act twice. */
export function hearEscape(onEscape: () => void): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let isDown = false;

  function press({ key, isComposing, target }: KeyboardEvent) {
    // A form asks before it drops what was typed. A field outside one does not.
    const isLooseField = target instanceof Element && target.matches(':is(input, textarea):not(form *)');
    isDown = key === 'Escape' && !isComposing && !isLooseField && !isUnderDialog();
  }

  function release({ key }: KeyboardEvent) {
    if (isDown && key === 'Escape') setTimeout(onEscape);
    isDown = false;
  }

  addEventListener('keydown', press, options);
  addEventListener('keyup', release, options);
  return () => listening.abort();
}

/** React Native for Web gives choices only Enter. Space picks one too, and arrows move within its group. */
export function hearChoiceKeys(): () => void {
  function press(event: KeyboardEvent) {
    const { key, target, repeat, altKey, metaKey } = event;
    if (altKey || metaKey || !(target instanceof HTMLElement) || !target.matches(CHOICE)) return;
    const step = STEPS[key];
    const group = target.closest('[role="radiogroup"], [role="tablist"], [aria-modal]');
    if (key === ' ') {
      event.preventDefault();
      if (!repeat) target.click();
    } else if (step && group) {
      event.preventDefault();
      const choices = Array.from(group.querySelectorAll<HTMLElement>(CHOICE));
      choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
    }
  }
  addEventListener('keydown', press);
  return () => removeEventListener('keydown', press);
}
