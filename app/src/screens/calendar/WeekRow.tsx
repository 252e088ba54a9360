import { useNavigation } from '@react-navigation/native';
import type { CalendarRow } from '@walkboard/domain/calendar/rows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAP } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { BlockView } from './BlockView';
import type { Grid } from './grid';
import { useGridWords } from './useGridWords';

const ICONS: Record<CalendarRow['kind'], IconName> = {
  unassigned: 'help-circle-outline',
  noTruck: 'walk-outline',
  truck: 'bus-outline',
  person: 'person-outline',
};

function RowName({ row, grid }: { row: CalendarRow; grid: Grid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const name = useGridWords().rowName(row);
  const { id, kind, role, capacityCuFt, active, cells } = row;
  const detail = [
    !active && t('calendar.inactive'),
    role && t(`common.role.${role}`),
    capacityCuFt && t('common.cubicFeet', { volume: formats.number(capacityCuFt) }),
  ].find(Boolean);
  const words = (
    <>
      <Text variant="label" lines={grid.isRoomy ? 2 : 1}>
        {name}
      </Text>
      {!!detail && (
        <Text variant="caption" lines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );

  if (!grid.isRoomy) {
    return (
      <View style={styles.nameAbove}>
        <Icon name={ICONS[kind]} size={16} />
        {words}
      </View>
    );
  }
  const style = [styles.nameBeside, { width: grid.nameWidth }];
  if (!row.name || !active) return <View style={style}>{words}</View>;
  const holder = kind === 'truck' ? { truckId: id } : { userId: id };
  const date = cells.find((cell) => cell.date >= grid.today)?.date;
  return (
    <Touchable
      aria-label={t('calendar.recordAbsence', { name })}
      onPress={() => grid.followsGesture() || navigation.navigate('Absence', { ...holder, date })}
      style={style}
    >
      {words}
    </Touchable>
  );
}

export function WeekRow({ row, grid }: { row: CalendarRow; grid: Grid }) {
  const styles = useStyles();
  const targetDate = useStore(grid.target, ({ rowId, date }) => (rowId === row.id ? date : undefined));
  return (
    <View
      role="group"
      aria-label={useGridWords().rowName(row)}
      style={[styles.row, grid.isRoomy && styles.cells]}
    >
      <RowName row={row} grid={grid} />
      <View style={[styles.cells, grid.isRoomy && styles.fill]}>
        {row.cells.map(({ date, blocks }, column) => (
          // Keyed by place, so that a recycled row reuses its views.
          <View
            key={column}
            style={[
              styles.cell,
              (grid.isRoomy || column > 0) && styles.ruled,
              date === grid.today && styles.today,
              date === targetDate && styles.target,
            ]}
          >
            {blocks.map((block, place) => (
              <BlockView key={place} block={block} grid={grid} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  cells: { flexDirection: 'row' },
  fill: { flex: 1 },
  cell: { width: `${100 / 7}%`, minHeight: TAP + 4, gap: 2, padding: 2 },
  ruled: { borderLeftWidth: 1, borderColor: colors.rule },
  today: { backgroundColor: colors.card },
  target: { backgroundColor: colors.goodTint, boxShadow: `inset 0 0 0 2px ${colors.good}` },
  nameAbove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: colors.card,
  },
  nameBeside: { justifyContent: 'center', minHeight: 60, paddingHorizontal: 12, paddingVertical: 4 },
  detail: { flexShrink: 0 },
}));
