import { downloadNameOf } from '@walkboard/domain/media';
import { useTranslation } from 'react-i18next';
import { download } from '@/device/download';
import { useJob } from '@/hooks/api/jobs';
import { useFileAddress } from '@/hooks/api/media';
import { useOnline } from '@/hooks/useAccount';
import type { ShownMedia } from '@/offline/pendingNotes';

/** The action that downloads a file, once the server has it. */
export function useDownload({ id, jobId, url, extension }: ShownMedia) {
  const { t } = useTranslation();
  const online = useOnline();
  const addressOf = useFileAddress();
  const job = useJob(jobId).data;
  if (!url || !extension || !job) return undefined;
  return {
    label: t('media.download'),
    icon: 'download-outline' as const,
    onPress: () =>
      online
        ? download(`${addressOf(url)}&download=true`, downloadNameOf(job, { id, extension }))
        : Promise.reject(new Error(t('common.needsConnection'))),
  };
}
