import type { Week } from '../api/calendar';
import type { Outlook } from '../attention/outlook';
import { distinctSpans, standingClashes } from '../plan/clashes';
import { earlierOf, type PlainDate } from '../time';

export function weekOf({ busy, ...plan }: Outlook, from: PlainDate): Week {
  return {
    ...plan,
    from,
    spans: distinctSpans(busy.filter(({ kind }) => kind !== 'assignment')),
    clashing: standingClashes(busy).flatMap(([a, b]) =>
      [a, b].map((side) => ({ ...side, start: b.start, end: earlierOf(a.end, b.end) })),
    ),
  };
}
