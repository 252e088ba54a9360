import { defaultAudience, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showFailure } from '@/components/Toast';
import type { ReadyFile } from '@/device/pickedFile';
import { isBlank, type Draft, type DraftFile } from '@/offline/drafts';
import { keepFile } from '@/offline/keptFiles';
import { useAccount, useMe } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { uploadEntry, type MediaLabels, type NumberedJob } from './media';
import { useQueueNote } from './notes';

/** The note that this person is writing on a job. It outlasts the screen and a restart, files included. */
export function useDraft({ id: jobId, number }: NumberedJob) {
  const job = { id: jobId, number };
  const { drafts, outbox, now } = useAccount();
  const { outside } = useRuntime();
  const queueNote = useQueueNote(job);
  const blank: Draft = {
    job,
    audience: defaultAudience(useMe().user),
    text: '',
    files: [],
    changedAt: now(),
  };
  const latest = () => drafts.state.getState()[jobId] ?? blank;
  const change = (changes: Partial<Draft>) => drafts.save({ ...latest(), ...changes, changedAt: now() });
  const leaveOut = (id: string) => change({ files: latest().files.filter((other) => other.id !== id) });

  async function detach({ id, file }: DraftFile) {
    await leaveOut(id);
    await outside.queuedFiles.discard(file);
  }

  return {
    ...(useStore(drafts.state, (all) => all[jobId]) ?? blank),
    write: (text: string) => void change({ text }).catch(showFailure),
    address: (audience: Audience) => void change({ audience }).catch(showFailure),
    detach,

    label: ({ id }: DraftFile, labels: MediaLabels) =>
      change({ files: latest().files.map((each) => (each.id === id ? { ...each, ...labels } : each)) }),

    attach: ({ uri, type }: ReadyFile, capturedAt: Instant) => {
      const id = randomUUID();
      return keepFile(outside, { id, uri }, (file) =>
        change({ files: [...latest().files, { id, file, type, capturedAt }] }),
      );
    },

    /** Each part leaves the draft only once the outbox has it. Files with no text go without a note. */
    send: async (writtenAt = now()) => {
      const { audience, text, files } = latest();
      const noteId = text.trim() ? await queueNote(audience, text.trim(), writtenAt) : undefined;
      await change({ text: latest().text.replace(text, '') });
      for (const { id, file, type, ...fields } of files) {
        await outbox.add({ ...uploadEntry(job, { id, type }, { ...fields, audience, noteId }), file });
        await leaveOut(id);
      }
    },

    discard: async () => {
      for (const attached of latest().files) await detach(attached);
      await change({ text: '' });
    },
  };
}

export type OpenDraft = ReturnType<typeof useDraft>;

/** This person's drafts on all jobs. */
export function useDrafts(): Draft[] {
  return useStore(
    useAccount().drafts.state,
    useShallow((all) => Object.values(all).filter((draft) => !isBlank(draft))),
  );
}
