import type { Assignment } from '@walkboard/domain/api/records/job';

/** "Truck 1, Marcus Bell, Andre Wallace", with each of them once. */
export function crewNames(crews: Assignment[]): string {
  const trucks = crews.flatMap(({ truckName }) => truckName ?? []);
  return [...new Set([...trucks, ...crews.flatMap(({ userNames }) => userNames)])].join(', ');
}
