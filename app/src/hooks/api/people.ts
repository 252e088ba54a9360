import { useWholeList } from './core';

/** Everyone by name, inactive people too. */
export const usePeople = () => useWholeList('listUsers', {});
