import type { MapPoint, MapReport, MapScene } from '@walkboard/domain/api/maps';
import { routes } from '@walkboard/domain/api/routes';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Stack } from '@/components/Layout';
import { WebPage } from '@/device/WebPage';
import { useOnline } from '@/hooks/useAccount';
import { useColors, useScheme } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';

const PATIENCE_MS = 15_000;

/** Whether a map of these points can be shown. If not, its screen gives the room to the addresses. */
export function useMap(points: MapPoint[]) {
  const online = useOnline();
  const [fault, setFault] = useState<'failed' | 'noKey'>();
  return { points, online, fault, setFault, isShown: online && !fault && points.length > 0 };
}

interface Props {
  map: ReturnType<typeof useMap>;
  isRoute?: boolean;
  onPick?: (ids: string[]) => void;
}

function MapPage({ map: { points, setFault }, isRoute = false, onPick }: Props) {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().outside;
  const colors = useColors();
  const page = useRef<ComponentRef<typeof WebPage>>(null);
  const [loads, setLoads] = useState(0);

  // As text, so that an equal scene is not drawn again.
  const scene = JSON.stringify({
    points,
    isRoute,
    theme: useScheme(),
    colors: { pin: colors.accent, onPin: colors.onAccent },
  } satisfies MapScene);
  useEffect(() => {
    if (loads > 0) return page.current?.post({ scene: JSON.parse(scene) as MapScene });
    const patience = setTimeout(() => setFault('failed'), PATIENCE_MS);
    return () => clearTimeout(patience);
  }, [loads, scene, setFault]);

  function hear(data: unknown) {
    const report = data as MapReport;
    if (report.type === 'ready') setLoads((count) => count + 1);
    if (report.type === 'failed' || report.type === 'noKey') setFault(report.type);
    if (report.type === 'picked') onPick?.(report.ids);
  }

  return (
    <View style={styles.map}>
      <WebPage
        ref={page}
        url={apiUrl + routes.getMapPage.path}
        title={t('shell.tab.Map')}
        onMessage={hear}
        onError={() => setFault('failed')}
      />
      {loads === 0 && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
        />
      )}
    </View>
  );
}

export function MapView(props: Props) {
  const { t } = useTranslation();
  const { isShown, points, online, fault, setFault } = props.map;
  if (isShown) return <MapPage {...props} />;
  if (points.length === 0) return null;
  return (
    <Stack style={styles.notice}>
      <Banner
        tone="neutral"
        icon="map-outline"
        text={t(fault === 'noKey' ? 'maps.noKey' : 'maps.unavailable')}
        action={
          online && fault === 'failed'
            ? { label: t('common.retry'), onPress: () => setFault(undefined) }
            : undefined
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: '50%' },
  notice: { paddingHorizontal: 16, paddingTop: 12 },
});
