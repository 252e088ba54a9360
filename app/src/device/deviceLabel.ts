import { modelName } from 'expo-device';

/** How this device is listed among a person's sign-ins. */
export function deviceLabel(): string | undefined {
  return modelName ?? undefined;
}
