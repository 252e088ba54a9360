import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { download } from '@/device/download';
import { useFileAddress, useRecordLink } from '@/hooks/api/media';
import { useCan } from '@/hooks/useAccount';

/** Downloads a job's record, for a damage claim. */
export function RecordSheet({ jobId, onClose }: { jobId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const addressOf = useFileAddress();
  const link = useRecordLink();
  const readsOffice = useCan('notes.office');
  const [includeOffice, setIncludeOffice] = useState(false);
  const [failure, setFailure] = useState<Error>();

  async function start() {
    const { url, fileName } = await link.mutateAsync({ params: { id: jobId }, body: { includeOffice } });
    await download(addressOf(url), fileName, onClose);
  }

  return (
    <Sheet
      title={t('media.record.title')}
      onClose={onClose}
      footer={
        <>
          {failure ? <Banner tone="danger" text={failure.message} /> : <NeedsConnection />}
          <Button
            icon="download-outline"
            label={t('media.download')}
            onPress={() => start().catch(setFailure)}
          />
        </>
      }
    >
      <Text>{t('media.record.about')}</Text>
      {readsOffice && (
        <Toggle
          label={t('media.record.includeOffice')}
          hint={t('media.record.includeOfficeHint')}
          value={includeOffice}
          onChange={setIncludeOffice}
        />
      )}
    </Sheet>
  );
}
