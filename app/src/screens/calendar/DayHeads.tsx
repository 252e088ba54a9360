import type { Week } from '@walkboard/domain/api/calendar';
import type { Column } from '@walkboard/domain/calendar/columns';
import { weekLoads, type Load } from '@walkboard/domain/calendar/loads';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { CELL_TEXT, type Grid } from './grid';

const ICON_WIDTH = 17;
const DIGIT_WIDTH = 7.5;

const figures = ({ needed, onHand }: Load) => `${needed}/${onHand}`;

function LoadMark({ of, load, hasIcon }: { of: 'trucks' | 'movers'; load: Load; hasIcon: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = load.needed > load.onHand;
  const color = isShort ? 'onAccent' : 'quiet';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`calendar.load.${of}`, { ...load })}
      style={[styles.load, isShort && styles.short]}
    >
      {hasIcon && <Icon name={of === 'trucks' ? 'bus-outline' : 'people-outline'} size={12} color={color} />}
      <Text {...CELL_TEXT} variant={isShort ? 'tag' : 'caption'} color={color}>
        {figures(load)}
      </Text>
    </View>
  );
}

/** Each date, over the trucks and movers that it needs and has. */
export function DayHeads({ week, columns, grid }: { week: Week | undefined; columns: Column[]; grid: Grid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const loads = useMemo(() => week && weekLoads(week, columns), [week, columns]);
  const hasIcons = !loads?.some(
    ({ movers }) => ICON_WIDTH + DIGIT_WIDTH * figures(movers).length > grid.cellWidth,
  );
  const [{ start } = { start: '' }] = columns;
  const zoneLabel = formats.time(start).replace(formats.bareTime(start), '').trim();
  const legend = (
    <Text variant="caption" align={grid.isRoomy ? undefined : 'center'}>
      {[
        t(hasIcons ? 'calendar.legend' : 'calendar.legendWithoutIcons'),
        zoneLabel && t('calendar.zone', { zone: zoneLabel }),
      ]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );

  return (
    <View style={styles.heads}>
      <Row gap={0} align="stretch">
        {grid.isRoomy && <View style={[styles.corner, { width: grid.nameWidth }]}>{legend}</View>}
        {columns.map(({ date }, index) => {
          const load = loads?.[index];
          const ink = date === grid.today ? 'onAccent' : undefined;
          return (
            <Stack key={date} role="group" aria-label={formats.date(date)} gap={4} grow align="center">
              <View style={[styles.date, grid.isRoomy && styles.inLine, ink && styles.today]}>
                <Text {...CELL_TEXT} variant={grid.isRoomy ? 'small' : 'caption'} color={ink}>
                  {formats.datePart(date, { weekday: 'short' })}
                </Text>
                <Text {...CELL_TEXT} variant="strong" color={ink ?? 'title'}>
                  {formats.datePart(date, { day: 'numeric' })}
                </Text>
              </View>
              <View style={[styles.loads, grid.isRoomy && styles.inLine]}>
                {load && <LoadMark of="trucks" load={load.trucks} hasIcon={hasIcons} />}
                {load && <LoadMark of="movers" load={load.movers} hasIcon={hasIcons} />}
              </View>
            </Stack>
          );
        })}
      </Row>
      {!grid.isRoomy && legend}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heads: { gap: 2, paddingBottom: 6, borderBottomWidth: 1, borderColor: colors.outline },
  corner: { justifyContent: 'flex-end', paddingLeft: 12 },
  date: { alignItems: 'center', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.small },
  today: { backgroundColor: colors.accent },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
  loads: { alignItems: 'center', rowGap: 1, maxWidth: '100%' },
  load: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    paddingHorizontal: 2,
    borderRadius: 4,
  },
  short: { backgroundColor: colors.danger },
}));
