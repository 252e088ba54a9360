import type { ReactNode } from 'react';
import { NoAccess, NotLoaded, type Loadable } from './Loaded';
import { Screen } from './Screen';

export interface WithRecordProps<Data> {
  title: string;
  children: (record: Data) => ReactNode;
}

/** Stands in for a form's screen until its record has loaded, or if `children` finds nothing to edit. */
export function WithRecord<Data extends object>({
  query,
  title,
  children,
}: WithRecordProps<Data> & { query: Loadable<Data> }) {
  const form = query.data && children(query.data);
  return form || <Screen title={title}>{query.data ? <NoAccess /> : <NotLoaded query={query} />}</Screen>;
}
