import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A knock that can be felt through a glove. A device with no motor stays still. */
export function knock(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}
