import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

const scrolls = (element: Element) =>
  element.scrollHeight > element.clientHeight && /auto|scroll/.test(getComputedStyle(element).overflowY);

/** A wheel that turns in the margins beside a column scrolls the tallest part of the column that can scroll. */
export function useWheelBeside(column: RefObject<View | null>): void {
  useEffect(() => {
    const margins = column.current instanceof HTMLElement ? column.current.parentElement : null;
    function turn({ target, deltaY, ctrlKey }: WheelEvent) {
      if (!margins || target !== margins || ctrlKey) return;
      const parts = Array.from(margins.querySelectorAll('div')).filter(scrolls);
      parts.sort((a, b) => b.clientHeight - a.clientHeight)[0]?.scrollBy(0, deltaY);
    }
    margins?.addEventListener('wheel', turn, { passive: true });
    return () => margins?.removeEventListener('wheel', turn);
  }, [column]);
}
