import { knownReason } from '@walkboard/domain/dispatch/absences';
import type { IconName } from '@/components/Icon';

const ICONS = { off: 'cafe-outline', sick: 'medkit-outline', shop: 'construct-outline' } as const;

export function reasonIcon(reason: string): IconName {
  const known = knownReason(reason);
  return known ? ICONS[known] : 'calendar-clear-outline';
}
