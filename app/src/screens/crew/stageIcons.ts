import type { ClockAction, EntryKind } from '@walkboard/domain/clock';
import type { IconName } from '@/components/Icon';

export const STAGE_ICONS: Record<ClockAction | EntryKind, IconName> = {
  start: 'play-outline',
  work: 'time-outline',
  loading: 'arrow-up-circle-outline',
  driving: 'navigate-outline',
  unloading: 'arrow-down-circle-outline',
  break: 'cafe-outline',
  resume: 'play-outline',
  stop: 'stop-outline',
};
