import { defaultAudience, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { showFailure } from '@/components/Toast';
import type { ReadyFile } from '@/device/pickedFile';
import { draftKey, drafts, saveDraft, type Draft, type DraftFile } from '@/offline/drafts';
import { useMe } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { useQueueMedia, type MediaLabels, type NumberedJob } from './media';
import { useQueueNote } from './notes';

/** The note that this person is writing on a job. It outlasts the screen and a restart, files included. */
export function useDraft(job: NumberedJob) {
  const { user } = useMe();
  const { outside } = useRuntime();
  const queueNote = useQueueNote(job);
  const queueMedia = useQueueMedia(job);
  const key = draftKey(user.id, job.id);
  const blank: Draft = { audience: defaultAudience(user), text: '', files: [] };
  const latest = () => drafts.getState()[key] ?? blank;
  const change = (changes: Partial<Draft>) => saveDraft(outside, key, { ...latest(), ...changes });

  async function detach({ file }: DraftFile) {
    await change({ files: latest().files.filter((other) => other.file !== file) });
    await outside.queuedFiles.discard(file);
  }

  return {
    ...(useStore(drafts, (all) => all[key]) ?? blank),
    write: (text: string) => void change({ text }).catch(showFailure),
    address: (audience: Audience) => void change({ audience }).catch(showFailure),
    detach,

    label: ({ file }: DraftFile, labels: MediaLabels) =>
      change({ files: latest().files.map((each) => (each.file === file ? { ...each, ...labels } : each)) }),

    attach: async ({ uri, type }: ReadyFile, capturedAt: Instant) => {
      // The original's name comes last, so that the outbox still finds its extension.
      const file = `draft-${randomUUID()}-${uri.slice(-8).replace(/[^\w.]/g, '')}`;
      await outside.queuedFiles.keep(file, uri);
      await change({ files: [...latest().files, { file, type, capturedAt }] });
    },

    /** Each part leaves the draft only once the outbox has it. Files with no text go without a note. */
    send: async () => {
      const { audience, text, files } = latest();
      const noteId = text.trim() ? await queueNote(audience, text.trim()) : undefined;
      await change({ text: latest().text.replace(text, '') });
      for (const attached of files) {
        const { file, type, ...fields } = attached;
        await queueMedia(
          { type, uri: await outside.queuedFiles.uriOf(file) },
          { ...fields, audience, noteId },
        );
        await detach(attached);
      }
    },
  };
}

export type OpenDraft = ReturnType<typeof useDraft>;
