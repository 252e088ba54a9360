import type { Week } from '@walkboard/domain/api/calendar';
import type { Column } from '@walkboard/domain/calendar/columns';
import type { Block, CalendarRow, JobBlock } from '@walkboard/domain/calendar/rows';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { List, type ListRef } from '@/components/List';
import type { Loadable } from '@/components/Loaded';
import { RADIUS } from '@/constants/theme';
import { useScrollLock } from '@/device/useScrollLock';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { BlockFace } from './BlockView';
import { DayHeads } from './DayHeads';
import { gridMetrics, type Grid } from './grid';
import { useBlockDrag } from './useBlockDrag';
import { useGridGestures } from './useGridGestures';
import { WeekRow } from './WeekRow';

interface Props extends Pick<Grid, 'today' | 'openJobId' | 'onOpen'> {
  query: Loadable<Week>;
  rows: CalendarRow[] | undefined;
  columns: Column[];
  /** Gives the block if this person may move it. */
  movable: (block: Block) => JobBlock | undefined;
  onTurn: (weeks: number) => void;
  onAskMove: (block: JobBlock | undefined) => void;
}

export function WeekGrid({ query, rows, columns, movable, onTurn, onAskMove, ...shared }: Props) {
  const styles = useStyles();
  const { isSplit: canDrag } = useLayout();
  const frame = useRef<View>(null);
  const list = useRef<ListRef<CalendarRow>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const metrics = gridMetrics(width);
  const drag = useBlockDrag(list, rows ?? [], metrics, height);
  const gestures = useGridGestures({ width, onTurn, ...drag.handlers });
  useScrollLock(frame, gestures.holdsBlock);

  function touch(block?: JobBlock) {
    drag.touch(block);
    gestures.arm(canDrag && !!block);
    return false;
  }

  const grid: Grid = {
    ...shared,
    ...metrics,
    target: drag.target,
    followsGesture: gestures.followsGesture,
    onTouch: (block) => touch(movable(block)),
    onLongPress: canDrag ? undefined : (block) => onAskMove(movable(block)),
  };

  return (
    <GestureDetector gesture={gestures.gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        <View ref={frame} style={styles.fill} onStartShouldSetResponderCapture={() => touch()}>
          <Animated.View style={[styles.fill, gestures.weekStyle]}>
            <DayHeads week={query.data} columns={columns} grid={grid} />
            <List
              ref={list}
              query={{ ...query, data: rows }}
              renderItem={(row) => <WeekRow row={row} grid={grid} />}
              empty={{ icon: 'calendar-outline', title: '' }}
            />
          </Animated.View>
        </View>
        {drag.block && (
          <Animated.View
            aria-hidden
            style={[styles.ghost, { width: metrics.cellWidth }, gestures.ghostStyle]}
          >
            <BlockFace block={drag.block} {...metrics} isOpen />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  ghost: {
    position: 'absolute',
    top: -56,
    left: -24,
    borderRadius: RADIUS.small,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
