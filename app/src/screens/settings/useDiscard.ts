import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { useOutbox } from '@/hooks/api/outbox';
import { waitingFor } from '@/offline/outboxItem';

/** Gives a function that asks before something unsent is discarded, with `count` items that belong to it. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  return (count: number) =>
    confirm({
      title: t('pending.discardTitle'),
      message: t('pending.discardBody') + (count > 0 ? ` ${t('pending.discardAlso', { count })}` : ''),
      confirmLabel: t('common.discard'),
      danger: true,
    });
}

/** Gives a function that discards an outbox item if the person agrees, and tells whether they did. */
export function useDiscard() {
  const outbox = useOutbox();
  const confirmDiscard = useConfirmDiscard();
  return async (id: string) => {
    const agrees = await confirmDiscard(waitingFor(outbox.state.getState().items, id).length);
    if (agrees) await outbox.discard(id);
    return agrees;
  };
}
