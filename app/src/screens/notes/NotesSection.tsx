import type { Job } from '@walkboard/domain/api/records/job';
import type { Audience } from '@walkboard/domain/notes';
import { minutesBetween, type Instant } from '@walkboard/domain/time';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { Row, Stack } from '@/components/Layout';
import type { ListRef } from '@/components/List';
import { showSuccess } from '@/components/Toast';
import { useServerClock, type MediaFilter } from '@/hooks/api/media';
import { useCan } from '@/hooks/useAccount';
import { useLinkParams } from '@/navigation/useLinkParams';
import { GalleryFoot } from '../media/GalleryFoot';
import { MediaGrid } from '../media/MediaGrid';
import { RecordSheet } from '../media/RecordSheet';
import { useTagName } from '../media/useTagName';
import { Composer } from './Composer';
import { FilterSheet } from './FilterSheet';
import { NoteFeed } from './NoteFeed';
import { BURST_MINUTES, type FeedEntry } from './useFeed';

/** A job's feed of notes and its gallery, for Job Detail and the Crew Job alike. */
export function NotesSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const tagName = useTagName();
  const now = useServerClock();
  const isOffice = useCan('jobs.viewAll');
  const readsOffice = useCan('notes.office');
  const [params, setParams] = useLinkParams<'gallery'>();
  const [filter, setFilter] = useState<MediaFilter>({});
  const [sheet, setSheet] = useState<'filter' | 'record'>();
  const input = useRef<TextInput>(null);
  const feed = useRef<ListRef<FeedEntry>>(null);
  const inGallery = params.gallery === 'true';
  const showGallery = (wanted: boolean) => setParams({ gallery: wanted ? 'true' : undefined });

  const narrowedTo = [
    filter.audience && t(`notes.${filter.audience}`),
    inGallery && filter.tag && tagName(filter.tag),
  ]
    .filter(Boolean)
    .join(' · ');

  function narrow(chosen: MediaFilter) {
    setFilter(chosen);
    setSheet(undefined);
  }

  /** What was just added must come into view, or it would look lost. An older photo lands further down. */
  function reveal(audience: Audience, takenAt?: Instant) {
    if (takenAt && minutesBetween(takenAt, now()) > BURST_MINUTES)
      showSuccess(t('media.added', { count: 1, number: job.number }), t('media.inOrderTaken'));
    setFilter((old) => (old.audience === audience ? { audience } : {}));
    feed.current?.scrollToOffset({ offset: 0, animated: true });
  }

  const header = (
    <>
      <Row style={styles.views}>
        <Stack grow>
          <Segmented
            label={t('notes.view')}
            options={[
              { value: false, label: t('notes.title'), icon: 'document-text-outline' },
              { value: true, label: t('notes.gallery'), icon: 'images-outline' },
            ]}
            value={inGallery}
            onChange={showGallery}
          />
        </Stack>
        {(readsOffice || inGallery) && (
          <IconButton icon="funnel-outline" label={t('notes.narrow')} onPress={() => setSheet('filter')} />
        )}
        {isOffice && (
          <IconButton
            icon="download-outline"
            label={t('media.record.title')}
            onPress={() => setSheet('record')}
          />
        )}
      </Row>
      {narrowedTo !== '' && (
        <Stack style={styles.narrowed}>
          <Banner
            icon="funnel-outline"
            text={narrowedTo}
            action={{ label: t('common.clear'), onPress: () => setFilter({}) }}
          />
        </Stack>
      )}
    </>
  );

  return (
    <Stack gap={0} grow>
      {inGallery ? (
        <>
          <MediaGrid jobId={job.id} filter={filter} header={header} />
          <GalleryFoot job={job} onAdded={reveal} />
        </>
      ) : (
        <>
          <NoteFeed
            job={job}
            audience={filter.audience}
            header={header}
            listRef={feed}
            onWrite={() => input.current?.focus()}
          />
          <Composer job={job} inputRef={input} onSent={reveal} />
        </>
      )}
      {sheet === 'filter' && <FilterSheet filter={filter} withTags={inGallery} onChoose={narrow} />}
      {sheet === 'record' && <RecordSheet jobId={job.id} onClose={() => setSheet(undefined)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: 16, paddingVertical: 12 },
  narrowed: { paddingHorizontal: 16, paddingBottom: 12 },
});
