import type { View } from 'react-native';

// A phone moves the focus between screens by itself, and its Back button does the work of Escape.

export function enterPlace(_place: View | null): (() => void) | undefined {
  return undefined;
}

export function returnFocus(): void {}

export function hearEscape(_onEscape: () => void): (() => void) | undefined {
  return undefined;
}

export function hearChoiceKeys(): (() => void) | undefined {
  return undefined;
}
