import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@walkboard/domain/groupBy';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/Layout';
import { List } from '@/components/List';
import { useGallery, type MediaFilter } from '@/hooks/api/media';
import type { ShownMedia } from '@/offline/pendingNotes';
import { OnlyOwnShown } from '../notes/marks';
import { Thumbnail } from './Thumbnail';

const WIDEST_TILE = 170;
const FEWEST_COLUMNS = 3;

function rowsOf(files: ShownMedia[], columns: number) {
  const rows = groupBy(files.entries(), ([index]) => Math.floor(index / columns));
  return [...rows].map(([row, cells]) => ({ id: String(row), files: cells.map(([, file]) => file) }));
}

/** A job's photos and videos, newest first. */
export function MediaGrid({
  jobId,
  filter,
  header,
}: {
  jobId: string;
  filter: MediaFilter;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGallery(jobId, filter);
  const [columns, setColumns] = useState(FEWEST_COLUMNS);
  const rows = useMemo(() => query.data && rowsOf(query.data, columns), [query.data, columns]);

  return (
    <Stack
      grow
      onLayout={({ nativeEvent }) =>
        setColumns(Math.max(FEWEST_COLUMNS, Math.ceil(nativeEvent.layout.width / WIDEST_TILE)))
      }
    >
      <List
        query={{ ...query, data: rows }}
        filtered={Boolean(filter.audience ?? filter.tag)}
        empty={{ icon: 'images-outline', title: t('media.empty'), hint: t('media.emptyHint') }}
        header={
          <>
            {header}
            <OnlyOwnShown query={query} />
          </>
        }
        renderItem={({ files }) => (
          <Row gap={0} style={styles.row}>
            {files.map((file) => (
              <View key={file.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                <Thumbnail
                  media={file}
                  onPress={() => navigation.navigate('Media', { jobId, mediaId: file.id, ...filter })}
                />
              </View>
            ))}
          </Row>
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14 }, cell: { padding: 2 } });
