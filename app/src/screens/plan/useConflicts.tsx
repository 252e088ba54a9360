import { conflictList, type Forcing } from '@walkboard/domain/api/plan';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/ApiError';
import { confirm } from '@/components/Dialog';
import { ConflictList } from './ConflictList';

interface CheckOptions {
  /** Of the confirming button; "Assign anyway" if not given. */
  confirmLabel?: string;
  /** The keys of conflicts that the person has agreed to already. */
  accepted?: string[];
}

export function useConflicts() {
  const { t } = useTranslation();

  /** Runs a save. If it meets conflicts, lists them all in one question and saves again. False if the person declines. */
  async function saveChecked<Result>(
    save: (forcing: Forcing) => Promise<Result>,
    { confirmLabel = t('plan.conflict.assignAnyway'), accepted = [] }: CheckOptions = {},
  ): Promise<Result | false> {
    try {
      return await save(accepted.length > 0 ? { force: true, accepted } : {});
    } catch (error) {
      if (!isRefusal(error, 'conflict')) throw error;
      const { conflicts } = conflictList.parse(error.body);
      const agreed = await confirm({
        title: t('plan.conflict.title', { count: conflicts.length }),
        message: t('plan.conflict.message', { count: conflicts.length }),
        details: <ConflictList conflicts={conflicts} />,
        confirmLabel,
        danger: true,
      });
      return agreed && saveChecked(save, { confirmLabel, accepted: conflicts.map(({ key }) => key) });
    }
  }

  return { saveChecked };
}
