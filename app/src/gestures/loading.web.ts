import { QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { GestureParts } from './loading';

// Gesture Handler needs no root in a browser.
export { View as GestureRoot } from 'react-native';

/** Apart from the account's, which is stored on the device and ends with the sign-in. */
const client = new QueryClient();
client.mount();

const parts = queryOptions({
  queryKey: ['gestureParts'],
  queryFn: () => import('./parts'),
  // Offline, the service worker has the file.
  networkMode: 'offlineFirst',
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

export function useGestureParts(isNeeded = true): GestureParts {
  return useQuery({ ...parts, enabled: isNeeded }, client);
}

/** Fetches the parts as soon as the first screen has its data, so that they are there if the signal goes. */
export function useGesturePartsAhead(): void {
  const serverData = useQueryClient();
  useEffect(() => {
    const stop = serverData.getQueryCache().subscribe(({ type }) => {
      if (type !== 'updated' || serverData.isFetching() > 0) return;
      stop();
      requestAnimationFrame(() => setTimeout(() => void client.prefetchQuery(parts)));
    });
    return stop;
  }, [serverData]);
}
