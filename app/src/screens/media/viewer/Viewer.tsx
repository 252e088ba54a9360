import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { NotLoaded, type Loadable } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGestureParts } from '@/gestures/loading';
import { useJob } from '@/hooks/api/jobs';
import { themedStyles } from '@/hooks/useColors';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useTitle } from '@/navigation/useTitle';
import type { ShownMedia } from '@/offline/pendingNotes';
import { MediaActions } from './MediaActions';
import { MediaFacts } from './MediaFacts';

/** The next page loads when no more than this many files are left to swipe to. */
const LOOK_AHEAD = 3;

interface Props {
  jobId: string;
  mediaId: string;
  query: Loadable<ShownMedia[]> & { hasNextPage?: boolean; fetchNextPage?: () => Promise<unknown> };
}

export function Viewer({ jobId, mediaId, query }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [, setParams] = useLinkParams<'mediaId'>();
  const job = useJob(jobId).data;
  const parts = useGestureParts();
  useTitle(t('media.photos'));
  const { data: files = [], hasNextPage, fetchNextPage } = query;
  const index = files.findIndex(({ id }) => id === mediaId);
  const media = files[index];

  const isNearEnd = !media || files.length - index <= LOOK_AHEAD;
  const wantsMore = hasNextPage && isNearEnd && query.fetchStatus === 'idle' && !query.error;
  useEffect(() => void (wantsMore && fetchNextPage?.()), [wantsMore, fetchNextPage]);

  if (!media || !parts.data) {
    return (
      <Screen title={t('media.photos')}>
        {!media && query.data && !hasNextPage ? (
          <EmptyState icon="images-outline" title={t('media.gone')} />
        ) : (
          <NotLoaded query={media ? parts : query} />
        )}
      </Screen>
    );
  }

  const close = () => navigation.goBack();
  return (
    <SafeAreaView style={styles.viewer}>
      <Row gap={4} pad={8}>
        <IconButton icon="close" color="white" label={t('common.close')} onPress={close} />
        <Text role="heading" variant="strong" color="white" grow>
          {t('media.position', { position: index + 1, total: `${files.length}${hasNextPage ? '+' : ''}` })}
        </Text>
        {job && <MediaActions job={job} media={media} onRemoved={close} />}
      </Row>
      <parts.data.Slides
        files={files}
        current={media}
        onShow={(id) => setParams({ mediaId: id })}
        onClose={close}
      />
      <MediaFacts media={media} />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({ viewer: { flex: 1, backgroundColor: colors.black } }));
