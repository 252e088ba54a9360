import { severityOf } from '@walkboard/domain/attention/needsAttention';
import { groupBy } from '@walkboard/domain/groupBy';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Row, Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { Text } from '@/components/Text';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useAttention } from '@/hooks/api/calendar';
import { themedStyles } from '@/hooks/useColors';
import { JobSplit } from '@/navigation/JobSplit';
import { AttentionRow, SEVERITY_TONES } from './AttentionRow';

export function AttentionTab() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useAttention();
  const data =
    query.data &&
    [...groupBy(query.data.items, severityOf)].flatMap(([id, items]) => [
      { id, count: items.length },
      ...items,
    ]);

  return (
    <JobSplit wide>
      <Stack gap={0} grow style={styles.column}>
        <ListTitle title={t('shell.tab.Attention')}>
          <Text variant="small">{t('attention.range')}</Text>
        </ListTitle>
        <List
          query={{ ...query, data }}
          empty={{
            icon: 'checkmark-circle-outline',
            title: t('attention.none'),
            hint: t('attention.noneHint'),
          }}
          renderItem={(item) =>
            'kind' in item ? (
              <AttentionRow item={item} />
            ) : (
              <Stack gap={4} style={styles.group}>
                <Row>
                  <Text role="heading" variant="strong" grow>
                    {t(`attention.severity.${item.id}`)}
                  </Text>
                  <Chip tone={SEVERITY_TONES[item.id]} label={String(item.count)} />
                </Row>
                {item.id === 'advisory' && <Text variant="caption">{t('attention.notALog')}</Text>}
              </Stack>
            )
          }
        />
      </Stack>
    </JobSplit>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  group: { paddingHorizontal: 16, paddingVertical: 8, backgroundColor: colors.card },
}));
