import type { Input } from '@walkboard/domain/api/routes';
import { usePreferences } from '../useRuntime';
import { usePages, useReply, useWrite } from './core';

export const useUpdateCompany = () => useWrite('updateCompany');
export const useCompany = () => useReply('getCompany', {});
export const useCompanySetup = () => useReply('getCompanySetup', {});

export const useCompanyChoices = () =>
  useReply('getCompanyChoices', { query: { language: usePreferences().language } });

export const useActivity = (query: Input<'listActivity'>['query']) =>
  usePages('listActivity', { query }, { keepPrevious: true });
