import { loadOf, type Counted } from '@walkboard/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

export function useLoadText() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const cubicFeet = (volume: number) => t('common.cubicFeet', { volume: number(volume) });
  return {
    cubicFeet,
    /** "12 pieces · 340 cu ft" */
    summary: (items: readonly Counted[]) => {
      const { pieces, volumeCuFt } = loadOf(items);
      return `${t('inventory.pieces', { count: pieces })} · ${cubicFeet(volumeCuFt)}`;
    },
  };
}
