import type { JobDay } from '@walkboard/domain/api/records/job';
import type { IconName } from '@/components/Icon';

export const STAGE_ICONS: Record<JobDay['stage'], IconName> = {
  packing: 'cube-outline',
  loading: 'arrow-up-outline',
  driving: 'navigate-outline',
  unloading: 'arrow-down-outline',
};
