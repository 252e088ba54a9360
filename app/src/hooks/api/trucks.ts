import { useWholeList, useWrite } from './core';

export const useTrucks = () => useWholeList('listTrucks', {});
export const useCreateTruck = () => useWrite('createTruck');
export const useUpdateTruck = () => useWrite('updateTruck');
export const useTruckUpcoming = (id: string) => useWholeList('listTruckUpcoming', { params: { id } });

/** Its data is null if the company has no such truck. */
export function useTruck(id: string) {
  const trucks = useTrucks();
  return { ...trucks, data: trucks.data && (trucks.data.find((truck) => truck.id === id) ?? null) };
}
