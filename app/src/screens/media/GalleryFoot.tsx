import type { Job } from '@walkboard/domain/api/records/job';
import { defaultAudience, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { ReadyFile } from '@/device/pickedFile';
import { useQueueMedia } from '@/hooks/api/media';
import { useMe } from '@/hooks/useAccount';
import { AudienceFoot } from '../notes/AudienceFoot';
import { useCapture } from './useCapture';

/** Adds files straight to the gallery, with no note. */
export function GalleryFoot({
  job,
  onAdded,
}: {
  job: Job;
  onAdded: (audience: Audience, takenAt: Instant) => void;
}) {
  const { t } = useTranslation();
  const { pick, take } = useCapture();
  const queue = useQueueMedia(job);
  const [audience, setAudience] = useState(defaultAudience(useMe().user));

  async function keep(file: ReadyFile, capturedAt: Instant) {
    await queue(file, { audience, capturedAt });
    onAdded(audience, capturedAt);
  }

  return (
    <AudienceFoot audience={audience} onChange={setAudience} onFiles={(files) => take(files, keep)}>
      <Button icon="camera-outline" label={t('media.add')} onPress={() => pick(keep)} />
    </AudienceFoot>
  );
}
