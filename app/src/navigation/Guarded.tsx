import { useRoute } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { NoAccess } from '@/components/Loaded';
import { useCan } from '@/hooks/useAccount';
import type { ScreenEntry } from './screenTable';

export function Guarded({
  entry,
}: {
  entry: Pick<ScreenEntry<undefined>, 'needs'> & { component: unknown };
}) {
  const { params } = useRoute();
  const Component = entry.component as ComponentType;
  return useCan(entry.needs) ? <Component {...params} /> : <NoAccess />;
}
