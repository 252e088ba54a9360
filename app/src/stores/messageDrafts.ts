import { createStore } from 'zustand/vanilla';

export interface MessageDraft {
  text: string;
  /** The last send that the server did not confirm. */
  tried?: { id: string; body: string };
}

/** Half-written messages, by job. They may quote totals, so they are never written to the device. */
export const createMessageDrafts = () => createStore<Record<string, MessageDraft | undefined>>(() => ({}));
