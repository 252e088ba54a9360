import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names this screen in a browser's tab and history. */
export function useTitle(...parts: (string | undefined)[]): void {
  const navigation = useNavigation();
  const title = parts.filter(Boolean).join(' · ');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
