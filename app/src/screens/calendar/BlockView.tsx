import type { Block } from '@walkboard/domain/calendar/rows';
import type { JobStatus } from '@walkboard/domain/status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { CELL_TEXT, type Grid, type GridMetrics } from './grid';
import { useGridWords } from './useGridWords';

/** In a narrower cell, the number of people would cut the hours short. */
const HEAD_COUNT_FROM = 124;

const STATUS_ICONS: Partial<Record<JobStatus, IconName>> = {
  lead: 'hourglass-outline',
  estimated: 'hourglass-outline',
  in_progress: 'play',
  completed: 'checkmark',
};

function lookOf(block: Block): { tone: Tone; icon?: IconName } {
  if ('span' in block) {
    const { kind, truckId } = block.span;
    const away = truckId ? 'construct-outline' : 'person-remove-outline';
    if (kind === 'absence') return { tone: block.clashes ? 'danger' : 'neutral', icon: away };
    return {
      tone: block.clashes ? 'danger' : 'warning',
      icon: kind === 'overrun' ? 'time-outline' : 'moon-outline',
    };
  }
  if (block.clashes) return { tone: 'danger', icon: 'warning' };
  const { status } = block.day;
  return {
    tone: block.rowId === 'unassigned' ? 'warning' : STATUS_TONES[status],
    icon: STATUS_ICONS[status],
  };
}

interface FaceProps extends Pick<GridMetrics, 'isRoomy' | 'cellWidth'> {
  block: Block;
  isOpen: boolean;
}

/** A week shows hundreds, and opening a job or starting a drag changes one or two of them. */
export const BlockFace = memo(function BlockFace({ block, isRoomy, cellWidth, isOpen }: FaceProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { blockName, cellHours } = useGridWords();
  const { tone, icon } = lookOf(block);
  const hours = cellHours(block);
  const day = 'day' in block ? block.day : undefined;
  const number = 'day' in block ? block.day.jobNumber : block.span.jobNumber;
  const mark = icon && <Icon name={icon} size={12} color={tone} />;
  const tint = colors[`${tone}Tint`];
  const ground = { backgroundColor: tint, borderColor: isOpen ? colors[tone] : tint };

  if (!isRoomy) {
    return (
      <View style={[styles.face, styles.narrow, ground]}>
        {mark}
        <Text {...CELL_TEXT} lines={number ? 1 : 2} variant="tag" color={tone} align="center">
          {number ? `${number < 1000 ? '#' : ''}${number}` : blockName(block)}
        </Text>
        {!!hours.brief && (
          <Text {...CELL_TEXT} variant="caption" color="text">
            {hours.brief}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.face, styles.roomy, ground]}>
      <View style={styles.line}>
        {mark}
        <Text {...CELL_TEXT} variant="tag" color={tone} grow>
          {day
            ? `#${day.jobNumber} ${day.isOnlyDay ? '' : t(`common.stage.${day.stage}`)}`
            : blockName(block)}
        </Text>
      </View>
      {day && (
        <Text {...CELL_TEXT} variant="caption" color="text">
          {day.customerName}
        </Text>
      )}
      <View style={styles.line}>
        <Text {...CELL_TEXT} variant="caption" grow>
          {hours.whole}
        </Text>
        {'day' in block && block.crew && cellWidth >= HEAD_COUNT_FROM && (
          <>
            <Icon name="people-outline" size={12} color="quiet" />
            <Text {...CELL_TEXT} variant="caption">
              {block.crew.userIds.length}
            </Text>
          </>
        )}
      </View>
    </View>
  );
});

export function BlockView({ block, grid }: { block: Block; grid: Grid }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { blockName, cellHours } = useGridWords();
  const { jobId } = 'day' in block ? block.day : block.span;
  const name = [
    blockName(block),
    'day' in block && block.day.customerName,
    formats.date(block.date),
    'day' in block ? formats.hours(block.start, block.end) : cellHours(block).whole,
    'day' in block && t(`common.status.${block.day.status}`),
    block.clashes && t('calendar.clash'),
  ];

  function reportTouch() {
    grid.onTouch(block);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={reportTouch}>
      <Touchable
        aria-label={name.filter(Boolean).join(', ')}
        onPress={() => grid.followsGesture() || grid.onOpen(block)}
        onLongPress={grid.onLongPress && (() => grid.followsGesture() || grid.onLongPress?.(block))}
      >
        <BlockFace
          block={block}
          isRoomy={grid.isRoomy}
          cellWidth={grid.cellWidth}
          isOpen={jobId === grid.openJobId}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 52, justifyContent: 'center', borderRadius: RADIUS.small },
  narrow: { alignItems: 'center', paddingVertical: 3, borderWidth: 1 },
  roomy: { paddingHorizontal: 4, paddingVertical: 2, borderWidth: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
