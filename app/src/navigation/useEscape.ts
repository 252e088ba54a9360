import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { hearEscape } from '@/device/keyboard';

/** Hears the Escape key while this screen is on top and no sheet or dialog covers it. */
export function useEscape(close: () => void): void {
  const isFocused = useIsFocused();
  const onEscape = useEffectEvent(close);
  useEffect(() => (isFocused ? hearEscape(() => onEscape()) : undefined), [isFocused]);
}
