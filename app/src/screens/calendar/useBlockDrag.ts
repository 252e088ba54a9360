import { blockMove } from '@walkboard/domain/calendar/blockMove';
import type { CalendarRow, JobBlock } from '@walkboard/domain/calendar/rows';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { createStore } from 'zustand/vanilla';
import type { ListRef } from '@/components/List';
import { showFailure } from '@/components/Toast';
import type { DropTarget, GridMetrics } from './grid';
import { useSaveMove } from './useSaveMove';

/** This close to the list's top or foot, a dragged block scrolls it. */
const EDGE = 32;
const SCROLL_STEP = 16;
const SCROLL_EVERY_MS = 25;

/** Follows a dragged block over the grid's cells, and saves where it is dropped. Points are within the grid. */
export function useBlockDrag(
  list: RefObject<ListRef<CalendarRow> | null>,
  rows: CalendarRow[],
  { nameWidth, cellWidth }: GridMetrics,
  gridHeight: number,
) {
  const saveMove = useSaveMove();
  const touched = useRef<JobBlock>(undefined);
  const pointer = useRef<{ x: number; y: number }>(undefined);
  const [block, setBlock] = useState<JobBlock>();
  // Not state: as a block crosses the grid, only the cells that it leaves and enters are drawn again.
  const [target] = useState(() => createStore<DropTarget>(() => ({})));

  const listTop = () => gridHeight - (list.current?.getWindowSize().height ?? 0);

  function targetAt(x: number, y: number) {
    const view = list.current;
    if (!view || !touched.current || y < listTop() || y > gridHeight) return undefined;
    const depth = y - listTop() + view.getAbsoluteLastScrollOffset();
    const row = rows.find((_, index) => {
      const layout = view.getLayout(index);
      return layout && depth < layout.y + layout.height;
    });
    // Dropped on a row's name, it keeps its date.
    const date =
      x >= 0 && x < nameWidth
        ? touched.current.date
        : row?.cells[Math.floor((x - nameWidth) / cellWidth)]?.date;
    return row && date && blockMove(touched.current, row, date) ? { row, date } : undefined;
  }

  function onAim(x: number, y: number) {
    pointer.current = { x, y };
    const next = targetAt(x, y);
    target.setState({ rowId: next?.row.id, date: next?.date });
  }

  const scrollAtEdge = useEffectEvent(() => {
    if (!pointer.current || !list.current) return;
    const { x, y } = pointer.current;
    const direction = Number(y > gridHeight - EDGE) - Number(y < listTop() + EDGE);
    if (direction === 0) return;
    const furthest =
      list.current.getChildContainerDimensions().height - list.current.getWindowSize().height + EDGE;
    const wanted = list.current.getAbsoluteLastScrollOffset() + direction * SCROLL_STEP;
    list.current.scrollToOffset({ offset: Math.max(0, Math.min(wanted, furthest)), animated: false });
    onAim(x, y);
  });

  useEffect(() => {
    const timer = block && setInterval(scrollAtEdge, SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [block]);

  function putDown() {
    // The next drag may have begun while this one was being saved.
    if (pointer.current) return;
    setBlock(undefined);
    target.setState({ rowId: undefined });
  }

  function onDrop(x: number, y: number, wasReleased: boolean) {
    pointer.current = undefined;
    const cell = wasReleased && targetAt(x, y);
    if (!cell || !touched.current) return putDown();
    // The block stays where it was dropped until the server has answered.
    void saveMove(touched.current, cell.row, cell.date).catch(showFailure).finally(putDown);
  }

  return {
    block,
    target,
    touch: (pressed: JobBlock | undefined) => void (touched.current = pressed),
    handlers: { onLift: () => setBlock(touched.current), onAim, onDrop },
  };
}
