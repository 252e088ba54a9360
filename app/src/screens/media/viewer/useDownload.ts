import { downloadNameOf } from '@walkboard/domain/media';
import { useTranslation } from 'react-i18next';
import { download } from '@/device/download';
import { useJob } from '@/hooks/api/jobs';
import { useFileAddress } from '@/hooks/api/media';
import { useOnline } from '@/hooks/useAccount';
import type { ShownMedia } from '@/offline/pendingNotes';
import { useSaveCopy } from '../../settings/useSaveCopy';

/** The action that gets a file out of the app: from the server, or from the outbox while it is unsent. */
export function useDownload({ id, jobId, url, extension, pending }: ShownMedia) {
  const { t } = useTranslation();
  const online = useOnline();
  const addressOf = useFileAddress();
  const job = useJob(jobId).data;
  const saveCopy = useSaveCopy(pending);
  if (!url || !extension || !job) return saveCopy;
  return {
    label: t('media.download'),
    icon: 'download-outline' as const,
    onPress: () =>
      online
        ? download(`${addressOf(url)}&download=true`, downloadNameOf(job, { id, extension }))
        : Promise.reject(new Error(t('common.needsConnection'))),
  };
}
