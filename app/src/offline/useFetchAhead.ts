import { InfiniteQueryObserver, QueryObserver, type QueryKey } from '@tanstack/react-query';
import type { Media } from '@walkboard/domain/api/media';
import type { Input } from '@walkboard/domain/api/routes';
import { ownShifts } from '@walkboard/domain/ownShifts';
import { addDays, toWallClock } from '@walkboard/domain/time';
import { useEffect } from 'react';
import { crewJobQueries } from '@/hooks/api/crew';
import { inventoryQuery } from '@/hooks/api/inventory';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import type { Account } from '@/stores/account';
import { pagesQuery, replyQuery, wholeListQuery } from './routeQueries';
import { cachePrefixOf } from './storedCache';
import { fileAddress, keepThumbnail, mediaIn } from './thumbnails';

/** Of each job's notes, and of its files. More would crowd other jobs out of the stored cache. */
const MOST_PAGES = 4;
const MIDNIGHT_CHECK_MS = 5 * 60_000;

type Stop = () => void;

/** Observes all that the Crew Job reads, as an open screen would, so change events keep it fresh. */
function followJob({ call, queryClient, state }: Account, apiUrl: string, id: string): Stop[] {
  async function keepThumbnails(files: Media[]) {
    for (const file of files)
      if (file.thumbnailUrl) await keepThumbnail(file.id, fileAddress(apiUrl, file.thumbnailUrl));
  }

  const follow = (options: { queryKey: QueryKey }) =>
    new QueryObserver(queryClient, options).subscribe(() => undefined);

  function followPages(name: 'listNotes' | 'listMedia', input: Input<typeof name>) {
    const observer = new InfiniteQueryObserver(queryClient, pagesQuery(call, name, input));
    return observer.subscribe(({ data, isSuccess, fetchStatus, hasNextPage }) => {
      if (!isSuccess || fetchStatus !== 'idle') return;
      if (hasNextPage && data.pages.length < MOST_PAGES)
        void observer.fetchNextPage({ cancelRefetch: false });
      else void keepThumbnails(mediaIn(data));
    });
  }

  const params = { id };
  const inventoryPhotos = wholeListQuery(call, 'listMedia', { params, query: { inventory: true } });
  return [
    ...[
      replyQuery(call, 'getJob', { params }),
      inventoryQuery(call, id),
      ...crewJobQueries(call, state.getState().me.user, id),
    ].map(follow),
    followPages('listNotes', { params, query: { pinned: true } }),
    followPages('listNotes', { params, query: {} }),
    followPages('listMedia', { params, query: {} }),
    new QueryObserver(queryClient, inventoryPhotos).subscribe(
      ({ data, fetchStatus }) => fetchStatus === 'idle' && void keepThumbnails(mediaIn(data)),
    ),
  ];
}

function followOwnJobs(account: Account, apiUrl: string): Stop {
  const myJobs = new QueryObserver(account.queryClient, replyQuery(account.call, 'getMyJobs', {}));
  let followed = '';
  let jobStops: Stop[] = [];

  function review() {
    const { user, company } = account.state.getState().me;
    const { data } = myJobs.getCurrentResult();
    const today = toWallClock(account.now(), company.timezone).date;
    const shifts = data ? ownShifts(data, user.id, today, company.timezone) : [];
    const near = shifts.filter(({ date }) => (date ?? today) <= addDays(today, 1));
    const jobIds = [...new Set(near.map(({ job }) => job.id))];
    const wanted = cachePrefixOf(user) + jobIds.join();
    if (wanted === followed) return;
    followed = wanted;
    const earlier = jobStops;
    jobStops = jobIds.flatMap((id) => followJob(account, apiUrl, id));
    earlier.forEach((stop) => stop());
  }

  const timer = setInterval(review, MIDNIGHT_CHECK_MS);
  const stops = [myJobs.subscribe(review), account.state.subscribe(review), () => clearInterval(timer)];
  review();
  return () => [...stops, ...jobStops].forEach((stop) => stop());
}

/** Keeps a person's own jobs for today and tomorrow on the device, without their being opened. */
export function useFetchAhead(): void {
  const account = useAccount();
  const { apiUrl } = useRuntime().outside;
  useEffect(() => followOwnJobs(account, apiUrl), [account, apiUrl]);
}
