import { languageOf } from '@walkboard/domain/language';
import { getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('This hook works only inside the app that createApp builds.');
  return runtime;
}

export function usePreferences() {
  const { theme, language } = useStore(useRuntime().preferences.state);
  return { theme, language: language ?? languageOf(getLocales()[0].languageTag) };
}
