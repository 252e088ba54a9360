import { isDeepStrictEqual } from 'node:util';
import { compiledOnce } from '../db/compiledOnce';
import { isAnyOf } from '../db/expressions';
import type { Row } from '../db/tables';
import { notFound } from '../http/refusal';
import type { Scope } from '../scope';

export type DayRow = Row<'job_days'>;
export type CrewRow = Row<'assignments'>;

export interface StoredPlan {
  days: DayRow[];
  assignments: CrewRow[];
}

/** The day or assignment with this id, or 404: it may have gone while the job's lock was awaited. */
export function partOf<Part extends { id: string }>(parts: Part[], id: string): Part {
  const part = parts.find((candidate) => candidate.id === id);
  if (!part) throw notFound();
  return part;
}

export function replacing<Part extends { id: string }>(parts: Part[], part: Part): Part[] {
  return parts.map((old) => (old.id === part.id ? part : old));
}

const readDays = compiledOnce((db, { jobId }: { jobId: string }) =>
  db.selectFrom('job_days').selectAll().where('jobId', '=', jobId).orderBy('start'),
);

const readCrews = compiledOnce((db, { jobId }: { jobId: string }) =>
  db.selectFrom('assignments').selectAll().where('jobId', '=', jobId).orderBy('start').orderBy('createdAt'),
);

export async function readPlan(scope: Scope, jobId: string): Promise<StoredPlan> {
  return { days: await readDays(scope, { jobId }), assignments: await readCrews(scope, { jobId }) };
}

const insertCrew = compiledOnce((db, crew: CrewRow) => {
  const { id, companyId, createdBy, createdAt, jobId, jobDayId } = crew;
  const fixed = { id, companyId, createdBy, createdAt, jobId, jobDayId };
  return db.insertInto('assignments').values({ ...fixed, ...editableColumns(crew) });
});

const updateCrew = compiledOnce((db, crew: CrewRow) =>
  db.updateTable('assignments').set(editableColumns(crew)).where('id', '=', crew.id),
);

function editableColumns({ truckId, userIds, leadId, driverId, start, end, updatedAt }: CrewRow) {
  return { truckId, userIds, leadId, driverId, start, end, updatedAt };
}

function difference<Part extends { id: string }>(before: Part[], after: Part[]) {
  const old = new Map(before.map((part) => [part.id, part]));
  const kept = new Set(after.map(({ id }) => id));
  return {
    added: after.filter(({ id }) => !old.has(id)),
    changed: after.filter((part) => old.has(part.id) && !isDeepStrictEqual(old.get(part.id), part)),
    goneIds: [...old.keys()].filter((id) => !kept.has(id)),
  };
}

/** Writes the rows that differ. */
export async function writePlan(scope: Scope, before: StoredPlan, after: StoredPlan): Promise<void> {
  const { db } = scope;
  const days = difference(before.days, after.days);
  const crews = difference(before.assignments, after.assignments);
  if (crews.goneIds.length > 0)
    await db.deleteFrom('assignments').where(isAnyOf('id', crews.goneIds)).execute();
  if (days.goneIds.length > 0) await db.deleteFrom('job_days').where(isAnyOf('id', days.goneIds)).execute();
  for (const day of days.added) await db.insertInto('job_days').values(day).execute();
  for (const day of days.changed)
    await db.updateTable('job_days').set(day).where('id', '=', day.id).execute();
  for (const crew of crews.added) await insertCrew(scope, crew);
  for (const crew of crews.changed) await updateCrew(scope, crew);
}
