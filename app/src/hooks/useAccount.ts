import { onlineManager } from '@tanstack/react-query';
import type { Me } from '@walkboard/domain/api/auth';
import { can, type Requirement } from '@walkboard/domain/permissions';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/stores/account';

export const AccountContext = createContext<Account | null>(null);

/** For `hooks/`. Screens use the hooks that are built on it. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This hook works only while someone is signed in.');
  return account;
}

export function useMe(): Me {
  return useStore(useAccount().state, ({ me }) => me);
}

export function useCan(requirement: Requirement): boolean {
  return useStore(useAccount().state, ({ me }) => can(me.user, requirement));
}

const watchNetwork = (listener: () => void) => onlineManager.subscribe(listener);

/** Whether the device has a network, and the server answered the last call. */
export function useOnline(): boolean {
  const connected = useSyncExternalStore(watchNetwork, () => onlineManager.isOnline());
  return useStore(useAccount().state, ({ reachable }) => reachable) && connected;
}
