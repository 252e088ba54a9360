import { useWholeList, useWrite } from './core';

export const useTrucks = () => useWholeList('listTrucks', {});
export const useCreateTruck = () => useWrite('createTruck');
export const useUpdateTruck = () => useWrite('updateTruck');
