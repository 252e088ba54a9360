import { addDays, datesSpan, type PlainDate, type Span } from '../time';

export const DAYS_IN_A_WEEK = 7;

export type Column = Span & { date: PlainDate };

export function weekColumns(from: PlainDate, zone: string): Column[] {
  return Array.from({ length: DAYS_IN_A_WEEK }, (_, index) => {
    const date = addDays(from, index);
    return { date, ...datesSpan(date, 1, zone) };
  });
}
