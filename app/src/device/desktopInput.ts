import type { PickedFile } from './pickedFile';

export interface DropListener {
  onFiles: (files: PickedFile[]) => void;
  onHover: (hovering: boolean) => void;
}

/** Hears files that are dropped on the window or pasted. A phone has neither. Gives the way to stop. */
export function hearDroppedFiles(_listener: DropListener): () => void {
  return () => undefined;
}

/** Hears keys that are pressed outside any field, player or dialog. Gives the way to stop. */
export function hearKeys(_onKey: (key: string) => void): () => void {
  return () => undefined;
}

export function ignoreStrayClicks(): () => void {
  return () => undefined;
}
