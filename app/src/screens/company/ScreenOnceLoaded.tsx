import type { ReactNode } from 'react';
import { NoAccess, NotLoaded, type Loadable } from '@/components/Loaded';
import { ScreenOrPane } from '@/components/ScreenOrPane';

/** For a screen that is built from its record. Null data means that the list it was sought in lacks it. */
export function ScreenOnceLoaded<Data>({
  title,
  query,
  children,
}: {
  title: string;
  query: Loadable<Data | null>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data) return children(query.data);
  const isMissing = query.data === null && query.fetchStatus === 'idle';
  return <ScreenOrPane title={title}>{isMissing ? <NoAccess /> : <NotLoaded query={query} />}</ScreenOrPane>;
}
