import type { Language } from '@walkboard/domain/language';
import { createStore } from 'zustand/vanilla';
import { readJson } from '@/offline/storedJson';
import type { KeyValueStorage } from '@/outside';

const KEY = 'preferences';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Preferences {
  theme: ThemeChoice;
  /** Null follows the device. */
  language: Language | null;
}

/** Choices that belong to the device, whoever is signed in. */
export function createPreferences(storage: KeyValueStorage) {
  const state = createStore<Preferences>(() => ({ theme: 'system', language: null }));
  return {
    state,
    load: async () => state.setState((await readJson<Preferences>(storage, KEY)) ?? {}),
    choose(choice: Partial<Preferences>) {
      state.setState(choice);
      void storage.setItem(KEY, JSON.stringify(state.getState()));
    },
  };
}
