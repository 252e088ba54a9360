import type { ReactNode } from 'react';

export interface EnterSubmitsProps {
  onSubmit: () => void;
  children: ReactNode;
}

/** On a phone, the return key only puts the keyboard away. */
export function EnterSubmits({ children }: EnterSubmitsProps) {
  return children;
}
