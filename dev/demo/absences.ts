import { addDays, datesSpan, nowInstant, toWallClock, type Span } from '@walkboard/domain/time';
import type { Demo } from './demo';

/** A day off and a service that hit nothing, and a day off that a move still counts on. */
export async function addAbsences({ owner }: Demo): Promise<void> {
  const { timezone } = owner.company;
  const today = toWallClock(nowInstant(), timezone).date;
  const inDays = (offset: number, days = 1) => datesSpan(addDays(today, offset), days, timezone);
  const onHand = (query: Span) => owner.call('getAvailability', { query });

  const service = inDays(1, 2);
  const idleTruck = (await onHand(service)).trucks.findLast(({ busy }) => busy.length === 0);
  if (idleTruck) await owner.call('createAbsence', { body: { truckId: idleTruck.id, ...service } });

  const daysOff = [
    { span: inDays(0), role: 'helper', reason: 'sick', isAssigned: false },
    { span: inDays(5, 3), role: 'driver', reason: 'off', isAssigned: false },
    { span: inDays(4), role: 'helper', reason: 'off', isAssigned: true },
  ];
  for (const { span, role, reason, isAssigned } of daysOff) {
    const { people } = await onHand(span);
    const person = people.findLast((each) => each.role === role && each.busy.length > 0 === isAssigned);
    if (person) await owner.call('createAbsence', { body: { userId: person.id, reason, ...span } });
  }
}
