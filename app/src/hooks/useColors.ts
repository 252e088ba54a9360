import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors } from '@/constants/theme';

/** Nearly every component reads the theme, so the app listens for changes once and hands it down. */
export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function useScheme(): keyof typeof PALETTES {
  return useContext(SchemeContext);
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
