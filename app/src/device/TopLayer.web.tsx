import { useEffect, useId, useState } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';
import type { TopLayerProps } from './TopLayer';

const useLayers = create<string[]>(() => []);

/** Where a person would begin: the first field, or the chosen option. A touch screen's keyboard waits for a tap. */
function focusStart(layer: HTMLElement | null) {
  if (matchMedia('(pointer: fine)').matches)
    layer?.querySelector<HTMLElement>('input, textarea, [role="radio"][aria-checked="true"]')?.focus();
}

export function TopLayer({ label, onEscape, children }: TopLayerProps) {
  const id = useId();
  // Modal takes the role from a covered layer, and leaves the rest of it to screen readers.
  const isCovered = useLayers((ids) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    useLayers.setState((ids) => [...ids, id], true);
    return () => useLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  // Until the render after `onShow`, a layer below would take the focus back.
  const [isShown, setShown] = useState(false);
  useEffect(() => void (isShown && focusStart(document.getElementById(id))), [isShown, id]);
  return (
    <Modal
      transparent
      id={id}
      aria-label={label}
      aria-hidden={isCovered}
      onShow={() => setShown(true)}
      onRequestClose={onEscape}
    >
      {children}
    </Modal>
  );
}
