import { isDeepStrictEqual } from 'node:util';
import { MOST_CREWS_A_DAY, type AssignmentFields } from '@walkboard/domain/api/plan';
import {
  crewProblem,
  editedCrew,
  emptyCrew,
  matchCrews,
  type WantedCrew,
} from '@walkboard/domain/plan/crews';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { instantOf } from '@walkboard/domain/time';
import { editTime, newRecord } from '../db/records';
import { idInUse, invalid } from '../http/refusal';
import type { Acting } from '../scope';
import { planFull } from './refusals';
import type { CrewRow, DayRow, StoredPlan } from './storedPlan';

/** The crew with these fields, or a 400 that names the field under `path`. */
export function checkedCrew(crew: CrewRow, fields: AssignmentFields, path = ''): CrewRow {
  const edited = editedCrew(crew, fields);
  const problem = crewProblem(edited, fields);
  if (problem) throw invalid(path + problem.field, problem.words);
  return edited;
}

function newCrew(acting: Acting, day: DayRow, id: string | undefined): CrewRow {
  return { ...newRecord(acting, id), ...emptyCrew(day), jobId: day.jobId };
}

export function addCrew(acting: Acting, plan: StoredPlan, day: DayRow, wanted: WantedCrew): StoredPlan {
  if (crewsOf(plan, day.id).length >= MOST_CREWS_A_DAY)
    throw planFull(MOST_CREWS_A_DAY, { en: 'crews on a day', es: 'equipos en un día' });
  return {
    ...plan,
    assignments: [...plan.assignments, checkedCrew(newCrew(acting, day, wanted.id), wanted)],
  };
}

/** The plan with exactly these crews on the day. */
export function replaceCrews(
  acting: Acting,
  plan: StoredPlan,
  day: DayRow,
  wanted: WantedCrew[],
): StoredPlan {
  const matches = matchCrews(crewsOf(plan, day.id), wanted);
  const crews = wanted.map((fields, index) => {
    const stored = matches[index];
    // Crews that start together are listed as they were made, so each new one gets a millisecond of its own.
    const blank = stored
      ? { ...stored, ...emptyCrew(day), leadId: stored.leadId, driverId: stored.driverId }
      : { ...newCrew(acting, day, fields.id), createdAt: instantOf(Date.now() + index) };
    const crew = checkedCrew(blank, fields, `assignments.${index}.`);
    return stored && !isDeepStrictEqual(stored, crew)
      ? { ...crew, updatedAt: editTime(stored, undefined) }
      : crew;
  });
  const assignments = [...plan.assignments.filter(({ jobDayId }) => jobDayId !== day.id), ...crews];
  if (new Set(assignments.map(({ id }) => id)).size < assignments.length) throw idInUse();
  return { ...plan, assignments };
}
