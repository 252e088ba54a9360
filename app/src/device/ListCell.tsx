import type { ComponentType } from 'react';

/** A phone's screen reader goes by where a row is drawn, so the list's own cell will do. */
export const ListCell: ComponentType | undefined = undefined;
