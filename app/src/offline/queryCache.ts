import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { AnyInput, Route } from '@walkboard/domain/api/route';
import { routes, type RouteName } from '@walkboard/domain/api/routes';
import type { ChangeFrame } from '@walkboard/domain/api/socket';
import { isOutOfReach, isRefusal } from '@/api/ApiError';

type Keyed = Pick<Query, 'queryKey'>;

const routeOf = ({ queryKey }: Keyed): Route | undefined => routes[queryKey[0] as RouteName];

/** The job that a query reads part of, if it is about one job. */
function jobIdOf(query: Keyed): string | undefined {
  return routeOf(query)?.path.startsWith('/jobs/:id')
    ? (query.queryKey[1] as AnyInput).params?.id
    : undefined;
}

/** One signed-in person's server data, and the ways in which it is brought up to date. */
export function createQueryCache() {
  const cache: QueryCache = new QueryCache({
    onError(error, failed) {
      if (!isOutOfReach(error)) return;
      const lostJobId = routeOf(failed) === routes.getJob ? jobIdOf(failed) : null;
      for (const query of cache.getAll()) {
        const isLost = query.queryHash === failed.queryHash || jobIdOf(query) === lostJobId;
        if (isLost) query.setState({ data: undefined, status: 'error', error });
      }
    },
  });

  const client = new QueryClient({
    queryCache: cache,
    defaultOptions: {
      // Change events keep data fresh, and the stored cache's bound decides what is forgotten.
      queries: {
        staleTime: 60_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // A write that is not the outbox's fails at once offline, and is never sent later behind the person's back.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  /** Queries that heard of a change while loading. They load once more, so a burst of changes starves none. */
  const outrun = new Set<Query>();
  cache.subscribe(({ query }: { query: Query }) => {
    if (query.state.fetchStatus === 'idle' && outrun.delete(query))
      queueMicrotask(() => refresh((other) => other === query));
  });

  function refresh(matches: (query: Query) => boolean, refetchType: 'active' | 'all' = 'active') {
    for (const query of cache.findAll({ predicate: matches })) {
      if (query.state.fetchStatus === 'fetching') outrun.add(query);
      else void client.invalidateQueries({ predicate: (other) => other === query, refetchType });
    }
  }

  return {
    client,

    refreshAll: () => refresh(() => true),

    refreshAfter({ topic, jobId }: ChangeFrame) {
      refresh(
        (query) =>
          !!routeOf(query)?.reads?.includes(topic) && (!jobId || (jobIdOf(query) ?? jobId) === jobId),
      );
    },

    /** Asks again for cached jobs that are not on screen, which drops any that the person was taken off. */
    recheckJobs(jobId?: string) {
      refresh(
        (query) =>
          routeOf(query) === routes.getJob && !query.isActive() && (!jobId || jobIdOf(query) === jobId),
        'all',
      );
    },

    /** Reloads all that is cached of a job, and tells whether that worked. */
    async reloadJob(jobId: string): Promise<boolean> {
      // A person has one clock across all jobs, and it belongs to each of them.
      const predicate = (query: Query) => jobIdOf(query) === jobId || routeOf(query)?.path === '/me/clock';
      refresh((query) => !predicate(query) && !jobIdOf(query));
      await client.cancelQueries({ predicate });
      await client.invalidateQueries({ predicate, refetchType: 'all' });
      return cache
        .findAll({ predicate })
        .every(({ state }) => !state.isInvalidated || state.data === undefined);
    },
  };
}
