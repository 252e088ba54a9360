import type { CalendarDay, Week } from '../api/calendar';
import type { BusySpan } from '../api/plan';
import type { Assignment, Job } from '../api/records/job';

export interface OutlookDay extends CalendarDay, Pick<Job, 'arrivalStart' | 'arrivalEnd'> {
  assignments: (CalendarDay['assignments'][number] & Pick<Assignment, 'leadId' | 'driverId'>)[];
}

/** The plan from yesterday on, since a driver's rest depends on the day before. */
export interface Outlook extends Pick<Week, 'trucks' | 'people'> {
  days: OutlookDay[];
  busy: BusySpan[];
}

/** The fields that tie an item to the day on which it is fixed. `what` tells it from the day's other items. */
export function onDay({ id, jobId, jobNumber, customerName, start, end }: OutlookDay, what: string) {
  return { id: `${id}/${what}`, dayId: id, jobId, jobNumber, customerName, start, end };
}
