import type { BusySpan } from '@walkboard/domain/api/plan';
import { earlierOf, laterOf, type Span } from '@walkboard/domain/time';
import { readBusySpans } from './busySpans';
import type { Scope } from '../scope';

type HeldSpan = Span & { userId?: string | null; truckId?: string | null };

/** Every busy span of these spans' people and trucks, from the first start to the last end. */
export async function readBusyAround(scope: Scope, spans: readonly HeldSpan[]): Promise<BusySpan[]> {
  if (spans.length === 0) return [];
  return readBusySpans(
    scope,
    {
      start: spans.map(({ start }) => start).reduce(earlierOf),
      end: spans.map(({ end }) => end).reduce(laterOf),
    },
    {
      userIds: spans.flatMap(({ userId }) => userId ?? []),
      truckIds: spans.flatMap(({ truckId }) => truckId ?? []),
    },
  );
}
