import { DAYS_IN_A_WEEK } from '@walkboard/domain/calendar/columns';
import type { Block } from '@walkboard/domain/calendar/rows';
import type { PlainDate } from '@walkboard/domain/time';
import type { StoreApi } from 'zustand/vanilla';

const NAME_WIDTH = 132;
const ROOMY_FROM = 740;

/** Seven columns are always in view. Where that leaves no room for a row's name, it goes above the cells. */
export function gridMetrics(width: number) {
  const isRoomy = width >= ROOMY_FROM;
  const nameWidth = isRoomy ? NAME_WIDTH : 0;
  return { isRoomy, nameWidth, cellWidth: (width - nameWidth) / DAYS_IN_A_WEEK };
}

export type GridMetrics = ReturnType<typeof gridMetrics>;

/** The cell that a dragged block is over. */
export interface DropTarget {
  rowId?: string;
  date?: PlainDate;
}

/** What every row and block of the grid shares. */
export interface Grid extends GridMetrics {
  today: PlainDate;
  target: StoreApi<DropTarget>;
  openJobId: string | undefined;
  onOpen: (block: Block) => void;
  onLongPress: ((block: Block) => void) | undefined;
  /** A finger or the mouse came down on it, which may start a drag. */
  onTouch: (block: Block) => void;
  /** Whether a press is only the end of a swipe or a drag. */
  followsGesture: () => boolean;
}

/** Larger type would cut a job's number short. */
export const CELL_TEXT = { lines: 1, maxFontSizeMultiplier: 1.2 } as const;
