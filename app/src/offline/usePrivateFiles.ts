import { useEffect } from 'react';
import { forgetDownloads } from '@/device/download';
import { useAccount, useCan } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { openDraftsOf } from './drafts';
import { forgetThumbnails, forgetUnlistedThumbnails } from './thumbnails';

const TIDY_AFTER_MS = 2000;

/** Holds drafts and thumbnails to the cache's rule: they go with the right to read them, and at sign-out. */
export function usePrivateFiles(): void {
  const account = useAccount();
  const { outside, signIn } = useRuntime();
  const readsOffice = useCan('notes.office');

  useEffect(
    () => void openDraftsOf(outside, account.state.getState().me.user),
    [outside, account, readsOffice],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tidy() {
      timer = undefined;
      void forgetUnlistedThumbnails(account.queryClient);
    }
    const stopWatchingCache = account.queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') timer ??= setTimeout(tidy, TIDY_AFTER_MS);
    });
    const stopWatchingSignIn = signIn.state.subscribe((now) => {
      if (now.account === account) return;
      void openDraftsOf(outside, null);
      void forgetThumbnails();
      forgetDownloads();
    });
    return () => {
      stopWatchingCache();
      stopWatchingSignIn();
      clearTimeout(timer);
    };
  }, [outside, account, signIn]);
}
