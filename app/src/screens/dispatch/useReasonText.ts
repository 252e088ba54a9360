import { knownReason } from '@walkboard/domain/dispatch/absences';
import { useTranslation } from 'react-i18next';

/** An absence's reason in the person's language. One that a script wrote is shown as it is. */
export function useReasonText(): (reason: string) => string {
  const { t } = useTranslation();
  return (reason) => {
    const known = knownReason(reason);
    return known ? t(`dispatch.reason.${known}`) : reason;
  };
}
