import type { DropListener } from './desktopInput';
import { isUnderDialog, PLACE } from './keyboard.web';
import { pickedFileOf } from './pickMedia.web';

const SWIPE_FROM = 24;

export function hearDroppedFiles({ onFiles, onHover }: DropListener): () => void {
  const listening = new AbortController();
  const { signal } = listening;

  function take(event: Event, data: DataTransfer | null) {
    onHover(false);
    if (!data?.files.length) return;
    event.preventDefault();
    if (!isUnderDialog()) onFiles(Array.from(data.files, pickedFileOf));
  }

  function hover(event: DragEvent) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onHover(!isUnderDialog());
  }

  function paste(event: ClipboardEvent) {
    // Word and Excel put a picture of the copied text beside the text itself, and the text is what is meant.
    const isRichText = ['text/html', 'text/plain'].every((type) => event.clipboardData?.getData(type).trim());
    if (!isRichText) take(event, event.clipboardData);
  }

  window.addEventListener('dragover', hover, { signal });
  window.addEventListener('dragleave', (event) => event.relatedTarget ?? onHover(false), { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  window.addEventListener('paste', paste, { signal });
  return () => listening.abort();
}

export function hearKeys(onKey: (key: string) => void): () => void {
  function press({ key, target, altKey, metaKey }: KeyboardEvent) {
    const seeks = target instanceof HTMLVideoElement && key !== 'Escape';
    if (!seeks && !altKey && !metaKey && !isUnderDialog()) onKey(key);
  }
  window.addEventListener('keydown', press);
  return () => window.removeEventListener('keydown', press);
}

/**
 * A browser also sends a click at the end of a swipe with the mouse, and to whatever is under the pointer once
 * the first half of a double click has opened or closed something. Neither is meant as a press.
 */
export function ignoreStrayClicks(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let pressedAt: number | undefined;
  let firstPlace: Element | null = null;

  function click(event: MouseEvent) {
    const { detail: count, clientX, target } = event;
    const place = target instanceof Element ? target.closest(PLACE) : null;
    if (count === 1) firstPlace = place;
    const wasSwipe = count > 0 && Math.abs(clientX - (pressedAt ?? clientX)) > SWIPE_FROM;
    // A screen reader may click without a press.
    pressedAt = undefined;
    if (wasSwipe || (count === 2 && place !== firstPlace)) event.stopPropagation();
  }

  window.addEventListener('pointerdown', ({ clientX }) => (pressedAt = clientX), options);
  window.addEventListener('click', click, options);
  return () => listening.abort();
}
