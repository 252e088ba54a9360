import type { Windows } from '@/outside';

/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export const windows: Windows = {
  alone: (_name, work) => work(),
  tell: () => undefined,
  hear: () => () => undefined,
};
