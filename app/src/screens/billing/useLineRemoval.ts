import type { EstimateLine } from '@walkboard/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { useRemoveLine } from '@/hooks/api/billing';
import { useFormats } from '@/hooks/useFormats';

/** Asks, then removes the line. Resolves with whether it is gone. */
export function useLineRemoval() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const remove = useRemoveLine();
  return async ({ id, label, amountCents }: EstimateLine): Promise<boolean> => {
    const agreed = await confirm({
      title: t('billing.removeLineTitle'),
      message: `${label} · ${money(amountCents)}`,
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) await remove.mutateAsync({ params: { id } });
    return agreed;
  };
}
