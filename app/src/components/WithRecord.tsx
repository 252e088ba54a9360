import type { ReactNode } from 'react';
import { NoAccess, NotLoaded, type Loadable } from './Loaded';
import { ScreenOrPane } from './ScreenOrPane';

export interface WithRecordProps<Data> {
  title: string;
  children: (record: Data) => ReactNode;
}

/**
 * Stands in for a record's screen until it has loaded, or if `children` finds nothing to show. Null data means
 * that the list it was sought in lacks it.
 */
export function WithRecord<Data extends object>({
  query,
  title,
  children,
}: WithRecordProps<Data> & { query: Loadable<Data | null> }) {
  const screen = query.data && children(query.data);
  if (screen) return screen;
  const isMissing = query.data === null ? query.fetchStatus === 'idle' : query.data !== undefined;
  return <ScreenOrPane title={title}>{isMissing ? <NoAccess /> : <NotLoaded query={query} />}</ScreenOrPane>;
}
