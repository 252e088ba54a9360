import type { Job } from '@walkboard/domain/api/records/job';
import { MEDIA_TAGS, type MediaTag } from '@walkboard/domain/media';
import type { Audience } from '@walkboard/domain/notes';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { FilterGrid, SelectFilter } from '@/components/Filters';
import { Row, Stack } from '@/components/Layout';
import type { ListRef } from '@/components/List';
import type { MediaFilter } from '@/hooks/api/media';
import { useCan } from '@/hooks/useAccount';
import { useLinkParams } from '@/navigation/useLinkParams';
import type { ShownNote } from '@/offline/pendingNotes';
import { GalleryFoot } from '../media/GalleryFoot';
import { MediaGrid } from '../media/MediaGrid';
import { RecordSheet } from '../media/RecordSheet';
import { useTagName } from '../media/useTagName';
import { Composer } from './Composer';
import { AudienceFilter } from './marks';
import { NoteFeed } from './NoteFeed';

/** A job's feed of notes and its gallery, for Job Detail and the Crew Job alike. */
export function NotesSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const tagName = useTagName();
  const isOffice = useCan('jobs.viewAll');
  const readsOffice = useCan('notes.office');
  const [params, setParams] = useLinkParams<'gallery'>();
  const [filter, setFilter] = useState<MediaFilter>({});
  const [isDownloading, setDownloading] = useState(false);
  const input = useRef<TextInput>(null);
  const feed = useRef<ListRef<ShownNote>>(null);
  const inGallery = params.gallery === 'true';
  const showGallery = (wanted: boolean) => setParams({ gallery: wanted ? 'true' : undefined });

  /** What was just added must come into view, or it would look lost. */
  function reveal(audience: Audience) {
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
        {isOffice && (
          <IconButton
            icon="download-outline"
            label={t('media.record.title')}
            onPress={() => setDownloading(true)}
          />
        )}
      </Row>
      {(readsOffice || (isOffice && inGallery)) && (
        <FilterGrid>
          {readsOffice && (
            <AudienceFilter
              value={filter.audience}
              onChange={(audience) => setFilter({ ...filter, audience })}
            />
          )}
          {inGallery && (
            <SelectFilter<MediaTag | undefined>
              icon="pricetag-outline"
              label={t('media.tag')}
              options={[
                { value: undefined, label: t('media.anyTag') },
                ...MEDIA_TAGS.map((tag) => ({ value: tag, label: tagName(tag) })),
              ]}
              value={filter.tag}
              onChange={(tag) => setFilter({ ...filter, tag })}
            />
          )}
        </FilterGrid>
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
          <Composer
            job={job}
            inputRef={input}
            onSent={({ audience, hasText }) => {
              reveal(audience);
              showGallery(!hasText);
            }}
          />
        </>
      )}
      {isDownloading && <RecordSheet jobId={job.id} onClose={() => setDownloading(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: 16, paddingVertical: 12 } });
