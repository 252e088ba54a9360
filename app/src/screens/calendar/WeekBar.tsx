import { useNavigation } from '@react-navigation/native';
import type { RowMode } from '@walkboard/domain/calendar/rows';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCan } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';

const ICONS_FROM = 520;

interface Props {
  from: PlainDate;
  mode: RowMode;
  /** The next block that is tapped gets moved, not opened. */
  isPicking: boolean;
  hasNoTrucks: boolean;
  onTurn: (weeks: number) => void;
  onToday: () => void;
  onMode: (mode: RowMode) => void;
  onPicking: (isPicking: boolean) => void;
}

export function WeekBar({ from, mode, isPicking, hasNoTrucks, onTurn, onToday, onMode, onPicking }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const mayAddTrucks = useCan('company.manage');
  const [hasIcons, setHasIcons] = useState(false);
  const last = addDays(from, 6);
  const year = last.startsWith(useToday().slice(0, 4)) ? undefined : 'numeric';
  const dayAndMonth = { month: 'short', day: 'numeric' } as const;
  const addTruck = { label: t('calendar.addTruck'), onPress: () => navigation.navigate('TruckForm', {}) };

  return (
    <Stack
      gap={8}
      pad={8}
      onLayout={({ nativeEvent }) => setHasIcons(nativeEvent.layout.width >= ICONS_FROM)}
    >
      <Row wrap gap={4}>
        <Row gap={0} style={styles.week}>
          <IconButton icon="chevron-back" label={t('calendar.previous')} onPress={() => onTurn(-1)} />
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            align="center"
            grow={!hasIcons}
            style={styles.dates}
          >
            {formats.datePart(from, dayAndMonth)} – {formats.datePart(last, { ...dayAndMonth, year })}
          </Text>
          <IconButton icon="chevron-forward" label={t('calendar.next')} onPress={() => onTurn(1)} />
          <Button kind="outlined" size="small" label={t('common.today')} onPress={onToday} />
        </Row>
        <Row wrap gap={4} justify="space-between" style={styles.tools}>
          <Segmented
            label={t('calendar.rowsBy')}
            value={mode}
            onChange={onMode}
            options={[
              { value: 'trucks', label: t('calendar.trucks'), icon: hasIcons ? 'bus-outline' : undefined },
              { value: 'people', label: t('calendar.people'), icon: hasIcons ? 'people-outline' : undefined },
            ]}
          />
          {useCan('dispatch') && (
            <Row gap={0}>
              <Button
                kind="plain"
                size="small"
                icon={hasIcons ? 'move-outline' : undefined}
                label={t('calendar.move')}
                name={t('calendar.moveAJob')}
                onPress={() => onPicking(!isPicking)}
              />
              <Button
                kind="plain"
                size="small"
                icon={hasIcons ? 'person-remove-outline' : undefined}
                label={t('calendar.absences')}
                onPress={() => navigation.navigate('Absences')}
              />
            </Row>
          )}
        </Row>
      </Row>
      {isPicking && (
        <Banner
          icon="move-outline"
          text={t('calendar.pickBlock')}
          action={{ label: t('common.cancel'), onPress: () => onPicking(false) }}
        />
      )}
      {hasNoTrucks && mode === 'trucks' && (
        <Banner
          icon="bus-outline"
          text={t('calendar.noTrucks')}
          action={mayAddTrucks ? addTruck : undefined}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On one line the week takes the spare room; on a line of their own, the tools do.
  week: { flexGrow: 1000, flexBasis: 340, maxWidth: '100%' },
  tools: { flexGrow: 1, maxWidth: '100%' },
  dates: { minWidth: 160 },
});
