import { MOST_DAYS, type DayFields } from '@walkboard/domain/api/plan';
import { can } from '@walkboard/domain/permissions';
import { crewsOfDayBefore } from '@walkboard/domain/plan/crews';
import { editedHours, moveDay, shiftArrival } from '@walkboard/domain/plan/moves';
import type { DayHours } from '@walkboard/domain/plan/plan';
import { editTime, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import { forbidden, invalid, notFound } from '../http/refusal';
import type { Acting } from '../scope';
import { replaceCrews } from './crewEdits';
import { planFull } from './refusals';
import { partOf, replacing, type DayRow, type StoredPlan } from './storedPlan';

/** The plan with one more day: loading, at no address and with no price. */
export function addDay(
  acting: Acting,
  plan: StoredPlan,
  jobId: string,
  hours: DayHours,
  id?: string,
): StoredPlan {
  if (plan.days.length >= MOST_DAYS)
    throw planFull(MOST_DAYS, { en: 'days in a job', es: 'días en un trabajo' });
  const day: DayRow = {
    ...newRecord(acting, id),
    ...hours,
    jobId,
    stage: 'loading',
    addressId: null,
    overnightOnTruck: false,
    holdUntil: null,
    priceCents: null,
    endSetByHand: false,
  };
  return { ...plan, days: [...plan.days, day] };
}

async function checkAddress({ db }: Acting, addressId: string, jobId: string) {
  const query = db.selectFrom('addresses').select('jobId').where('id', '=', addressId);
  if ((await query.executeTakeFirstOrThrow(notFound)).jobId === jobId) return;
  throw invalid('addressId', {
    en: "Choose one of this job's addresses",
    es: 'Elige una de las direcciones de este trabajo',
  });
}

/** The plan with these fields on the day, and its assignments following. */
export async function editDay(
  acting: Acting,
  plan: StoredPlan,
  dayId: string,
  fields: Partial<DayFields> & { updatedAt?: string; endSetByHand?: boolean },
): Promise<StoredPlan> {
  const stored = partOf(plan.days, dayId);
  if (fields.priceCents !== undefined && !can(acting.actor, 'finance')) throw forbidden();
  if (fields.addressId) await checkAddress(acting, fields.addressId, stored.jobId);
  const hours = editedHours(stored, fields, acting.company.timezone);
  if (hours.end <= hours.start) {
    throw invalid('endTime', {
      en: 'The clocks change that night, which leaves no time between these hours',
      es: 'Esa noche cambia la hora y no queda tiempo entre estas horas',
    });
  }

  const { stage = stored.stage, addressId = stored.addressId, priceCents = stored.priceCents } = fields;
  const day: DayRow = {
    ...stored,
    ...hours,
    stage,
    addressId,
    priceCents,
    overnightOnTruck: fields.overnightOnTruck ?? stored.overnightOnTruck,
    endSetByHand: fields.endSetByHand ?? (stored.endSetByHand || hours.endTime !== stored.endTime),
    updatedAt: editTime(stored, fields.updatedAt),
  };
  const edited = { ...moveDay(plan, dayId, hours), days: replacing(plan.days, day) };
  if (!fields.sameCrewAsDayBefore) return edited;

  const crews = crewsOfDayBefore(edited, day);
  if (crews.length > 0) return replaceCrews(acting, edited, day, crews);
  throw invalid('sameCrewAsDayBefore', {
    en: 'There is no crew on the day before',
    es: 'No hay equipo el día anterior',
  });
}

export async function moveArrival({ db, company }: Acting, job: Row<'jobs'>, dates: number): Promise<void> {
  if (dates === 0) return;
  const arrival = shiftArrival(job, dates, company.timezone);
  await db.updateTable('jobs').set(arrival).where('id', '=', job.id).execute();
}
