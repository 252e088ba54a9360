import type { UseQueryResult } from '@tanstack/react-query';
import { instantOf, nowInstant } from '@walkboard/domain/time';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isOutOfReach } from '@/api/ApiError';
import { RADIUS } from '@/constants/theme';
import { useOnline } from '@/hooks/useAccount';
import { themedStyles, useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { useGoHome } from '@/navigation/useGoHome';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export type Loadable<Data> = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

const SLOW_MS = 1500;

/** The outermost data on a screen tells its age. A part tells its own only if renewing it failed. */
const IsInsideLoaded = createContext(false);

export function NoAccess() {
  const { t } = useTranslation();
  const action = { label: t('common.goHome'), onPress: useGoHome() };
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('common.noAccess')}
      hint={t('common.noAccessHint')}
      action={action}
    />
  );
}

/** What stands in for data that is not there: a skeleton, or why it did not come. */
export function NotLoaded({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (isOutOfReach(query.error)) return <NoAccess />;
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notSynced')}
        hint={t('common.notSyncedHint')}
      />
    );
  }
  if (query.error) {
    const retry = { label: t('common.retry'), onPress: query.refetch };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        hint={query.error.message}
        action={retry}
      />
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} pad={16}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.bone, { opacity }]} />
      ))}
    </Stack>
  );
}

function useIsSlow({ fetchStatus, dataUpdatedAt }: Loadable<unknown>): boolean {
  const [slowSince, setSlowSince] = useState<number>();
  useEffect(() => {
    const timer =
      fetchStatus === 'fetching' ? setTimeout(() => setSlowSince(dataUpdatedAt), SLOW_MS) : undefined;
    return () => clearTimeout(timer);
  }, [fetchStatus, dataUpdatedAt]);
  return fetchStatus === 'fetching' && slowSince === dataUpdatedAt;
}

/** The age of cached data, shown while it cannot be renewed or renewing it is slow. */
export function CacheAge({ query, hanging }: { query: Loadable<unknown>; hanging?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const formats = useFormats();
  const isSlow = useIsSlow(query);
  const isPart = useContext(IsInsideLoaded);
  const isWorthTelling = useOnline() ? query.error || (isSlow && !isPart) : !isPart;
  if (!isWorthTelling || query.data === undefined || !query.dataUpdatedAt) return null;
  const syncedAt = instantOf(query.dataUpdatedAt);
  const isToday = formats.dateOf(syncedAt) === formats.dateOf(nowInstant());
  return (
    <Row gap={4} justify="center" style={[styles.age, hanging && styles.hanging]}>
      {isSlow ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.quiet} style={styles.spinner} />
      ) : (
        <Icon name="time-outline" size={14} color="quiet" />
      )}
      <Text variant="caption" lines={1} maxFontSizeMultiplier={1.2}>
        {t('common.lastSynced', { time: isToday ? formats.time(syncedAt) : formats.dateTime(syncedAt) })}
      </Text>
    </Row>
  );
}

/** Shows a query's data once there is some, and until then its loading, failed or offline state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <CacheAge hanging query={query} />
      <IsInsideLoaded value>{children(query.data)}</IsInsideLoaded>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bone: { height: 84, borderRadius: RADIUS.medium, backgroundColor: colors.card },
  age: { minHeight: 24, paddingHorizontal: 10, backgroundColor: colors.neutralTint },
  // It hangs over the content's top margin, so that nothing moves under a thumb as the signal comes and goes.
  hanging: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 16,
    marginBottom: -16,
    zIndex: 1,
    pointerEvents: 'none',
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
  },
  spinner: { transform: [{ scale: 0.7 }] },
}));
