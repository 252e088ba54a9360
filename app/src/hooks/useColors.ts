import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { PALETTES, type Colors } from '@/constants/theme';
import { useRuntime } from './useRuntime';

export function useScheme(): keyof typeof PALETTES {
  const choice = useStore(useRuntime().preferences.state, ({ theme }) => theme);
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** A style sheet that takes colours. Gives the hook that picks the current theme's copy. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };

  function sheetFor(scheme: keyof typeof PALETTES) {
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  }
}
