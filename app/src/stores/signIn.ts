import type { Me } from '@walkboard/domain/api/auth';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { isDeactivation, type ApiError } from '@/api/ApiError';
import { createClient } from '@/api/client';
import { createServerClock } from '@/api/serverClock';
import { forgetDownloads } from '@/device/download';
import { wipeOfficeDrafts } from '@/offline/drafts';
import { wipeStoredCache } from '@/offline/storedCache';
import { readJson } from '@/offline/storedJson';
import { forgetThumbnails, tieThumbnailsTo } from '@/offline/thumbnails';
import type { Outside } from '@/outside';
import { openAccount, type Account } from './account';

const ME_KEY = 'me';

interface SignInState {
  /** False until the device's storage has been read. */
  ready: boolean;
  account: Account | null;
  /** Why the last sign-in ended, if the person did not end it. */
  endedBy: ApiError | null;
}

function isUsable(token: string, { user }: Me): boolean {
  const { sub, exp = 0 } = jwtDecode(token);
  return sub === user.id && exp * 1000 > Date.now();
}

/** Who is signed in on this device. It needs no connection to answer that. */
export function createSignIn(parts: Outside) {
  const { storage, tokenStore, windows } = parts;
  const clock = createServerClock(storage);
  const outside = { ...parts, transport: clock.learningFrom(parts.transport) };
  const state = createStore<SignInState>(() => ({ ready: false, account: null, endedBy: null }));
  const storeMe = (me: Me) => storage.setItem(ME_KEY, JSON.stringify(me));

  async function wipeWhatWasRead() {
    void forgetThumbnails().finally(forgetDownloads);
    await wipeStoredCache(storage);
  }

  /** Follows what is stored: at start, and when another window signs in or out. */
  async function restore() {
    const [token, me] = await Promise.all([tokenStore.read(), readJson<Me>(storage, ME_KEY), clock.load()]);
    const current = state.getState().account;
    if (current && current.token === token) return;
    current?.close();
    const options = {
      now: clock.now,
      tieFilesTo: tieThumbnailsTo,
      onMe: (fresh: Me) => void storeMe(fresh),
      // A window that slept through a change of person must not sign the new one out.
      onEnded: (error: ApiError) =>
        void tokenStore.read().then((stored) => (stored && stored !== token ? restore() : end(error))),
    };
    const account =
      token && me && isUsable(token, me) ? await openAccount(outside, { token, me, ...options }) : null;
    state.setState({ ready: true, account, endedBy: null });
    if (!account) await wipeWhatWasRead();
  }

  /** The outbox and drafts stay for their author's return. Office drafts go with a deactivated person's rights. */
  async function end(endedBy: ApiError | null) {
    const { account } = state.getState();
    account?.close();
    if (account && endedBy && isDeactivation(endedBy))
      await wipeOfficeDrafts(parts, account.state.getState().me.user);
    await Promise.all([tokenStore.clear(), storage.removeItem(ME_KEY), wipeWhatWasRead()]);
    state.setState({ account: null, endedBy });
    windows.tell('signIn');
  }

  return {
    state,
    restore,
    onClockCorrected: clock.onCorrected,
    callAsGuest: createClient(outside.transport),

    async begin({ token, ...me }: Me & { token: string }) {
      await storeMe(me);
      await tokenStore.write(token);
      await restore();
      windows.tell('signIn');
    },

    /** The person has been warned by now that their office drafts go too. */
    async signOut() {
      const { account } = state.getState();
      if (account) await wipeOfficeDrafts(parts, account.state.getState().me.user);
      // Offline, the server's side of the sign-in is left to idle out; this device no longer holds its token.
      account?.call('signOut', {}).catch(() => undefined);
      await end(null);
    },
  };
}
