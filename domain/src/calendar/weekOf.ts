import type { Week } from '../api/calendar';
import type { Outlook } from '../attention/outlook';
import { distinctSpans, standingClashes } from '../plan/clashes';
import type { PlainDate } from '../time';

export function weekOf({ busy, ...plan }: Outlook, from: PlainDate): Week {
  return {
    ...plan,
    from,
    spans: distinctSpans(busy.filter(({ kind }) => kind !== 'assignment')),
    clashing: [...new Set(standingClashes(busy).flat())],
  };
}
