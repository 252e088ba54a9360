import type { ClockAction, EntryKind } from '@walkboard/domain/clock';
import type { IconName } from '@/components/Icon';
import { STAGE_ICONS } from '../plan/stageIcons';

export const CLOCK_ICONS: Record<ClockAction | EntryKind, IconName> = {
  ...STAGE_ICONS,
  start: 'play-outline',
  work: 'time-outline',
  break: 'cafe-outline',
  resume: 'play-outline',
  stop: 'stop-circle-outline',
};
