import type { NamedCrew } from '@walkboard/domain/dispatch/board';
import { useTranslation } from 'react-i18next';

/** A crew goes by its truck's name, or else by its place among the day's crews. */
export function useCrewTitles() {
  const { t } = useTranslation();
  return (crews: NamedCrew[]) =>
    crews.map((crew, index) => ({
      ...crew,
      title: crew.truckName ?? t('dispatch.nthCrew', { nth: index + 1 }),
    }));
}
