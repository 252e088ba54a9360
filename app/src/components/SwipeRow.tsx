import { useGestureParts } from '@/gestures/loading';
import type { SwipeRowProps } from './SwipeableRow';

/** Shortcuts behind a row. Each must also have a visible way in, so the row does not wait for them. */
export function SwipeRow(props: SwipeRowProps) {
  const parts = useGestureParts(false).data;
  return parts ? <parts.SwipeableRow {...props} /> : props.children;
}
