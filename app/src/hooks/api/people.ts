import { usePages, useReply, useWholeList, useWrite } from './core';

/** Everyone by name, inactive people too. */
export const usePeople = () => useWholeList('listUsers', {});
export const usePerson = (id: string) => useReply('getUser', { params: { id } });
export const useCreatePerson = () => useWrite('createUser');
export const useUpdatePerson = () => useWrite('updateUser');
export const useUnlockPerson = () => useWrite('unlockUser');
export const usePersonUpcoming = (id: string) => useWholeList('listUserUpcoming', { params: { id } });

export const useDevices = (id: string) => usePages('listDevices', { params: { id } });
export const useSignOutDevice = () => useWrite('signOutDevice');
export const useSignOutEverywhere = () => useWrite('signOutEverywhere');
