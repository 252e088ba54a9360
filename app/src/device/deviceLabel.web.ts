import { modelName, osName } from 'expo-device';

export function deviceLabel(): string {
  return [modelName ?? osName, 'Web'].filter(Boolean).join(' · ');
}
