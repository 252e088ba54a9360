/** The reasons that the app offers, the usual one first. The API takes any short text. */
export const ABSENCE_REASONS = { person: ['off', 'sick'], truck: ['shop'] } as const;

export function knownReason(reason: string) {
  return [...ABSENCE_REASONS.person, ...ABSENCE_REASONS.truck].find((known) => known === reason);
}
