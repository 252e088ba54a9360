import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useCan } from '@/hooks/useAccount';
import { ThumbnailStrip } from '../media/Thumbnail';
import { FeedCard } from './FeedCard';
import { StandingChips } from './marks';
import type { Burst } from './useFeed';

const MOST_TILES = 6;

export function BurstCard({ burst, onOpenMedia }: { burst: Burst; onOpenMedia: (mediaId: string) => void }) {
  const { t } = useTranslation();
  const readsOffice = useCan('notes.office');
  const firstHidden = burst.files[MOST_TILES];
  return (
    <FeedCard entry={burst}>
      <ThumbnailStrip files={burst.files.slice(0, MOST_TILES)} onOpen={onOpenMedia} />
      {firstHidden && (
        <Button
          kind="plain"
          size="small"
          label={t('media.more', { rest: burst.files.length - MOST_TILES })}
          onPress={() => onOpenMedia(firstHidden.id)}
        />
      )}
      {readsOffice && (
        <Row>
          <StandingChips record={burst} />
        </Row>
      )}
    </FeedCard>
  );
}
