import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Page } from '@walkboard/domain/api/fields';
import type { Input, RouteName } from '@walkboard/domain/api/routes';
import { laterOf, type Instant } from '@walkboard/domain/time';
import { isRefusal } from '@/api/ApiError';
import {
  pagesQuery,
  replyQuery,
  wholeListQuery,
  type ItemOf,
  type ListName,
  type ReadName,
} from '@/offline/routeQueries';
import { useAccount } from '../useAccount';

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last result while one for new input loads. For filters, never for another record. */
  keepPrevious?: boolean;
  /** For answers that change as time passes. */
  refetchInterval?: number;
}

/** Screens that are out of sight do not load; they catch up when they come back. */
function useReadOptions({ keepPrevious, ...options }: ReadOptions) {
  return {
    ...options,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? (keepPreviousData as never) : undefined,
  };
}

function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

export function useReply<Name extends ReadName>(name: Name, input: Input<Name>, options: ReadOptions = {}) {
  return useQuery({ ...replyQuery(useAccount().call, name, input), ...useReadOptions(options) });
}

/** Its `data` is the items of all the pages loaded so far. `List` loads the next as the person scrolls. */
export function usePages<Name extends ListName>(name: Name, input: Input<Name>, options: ReadOptions = {}) {
  return useInfiniteQuery({
    ...pagesQuery(useAccount().call, name, input),
    ...useReadOptions(options),
    select: itemsOf<ItemOf<Name>>,
  });
}

export function useWholeList<Name extends ListName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
) {
  return useQuery({ ...wholeListQuery(useAccount().call, name, input), ...useReadOptions(options) });
}

/** A write that needs a connection. It resolves once what is on screen shows it. */
export function useWrite<Name extends RouteName>(name: Name) {
  const { call, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input: Input<Name>) => call(name, input),
    onSuccess: () => queryClient.invalidateQueries(),
    // A refusal often means that the screen is out of date.
    onError: (error) => void (isRefusal(error) && queryClient.invalidateQueries()),
  });
}

/** Gives the `updatedAt` for an edit of this record: now, and never before the version being edited. */
export function useEditTime(): (record: { updatedAt: Instant }) => Instant {
  const { now } = useAccount();
  return (record) => laterOf(now(), record.updatedAt);
}
