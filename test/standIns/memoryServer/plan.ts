import { randomUUID } from 'node:crypto';
import { spansOfPlan } from '@walkboard/domain/plan/busy';
import { conflictsOf, holderOf } from '@walkboard/domain/plan/clashes';
import { fillRoles } from '@walkboard/domain/plan/crewRoles';
import { crewsOfDayBefore, editedCrew, emptyCrew } from '@walkboard/domain/plan/crews';
import { editedHours, moveDay, newDayHours, reschedule } from '@walkboard/domain/plan/moves';
import { crewsOf, inOrder } from '@walkboard/domain/plan/plan';
import { nowInstant } from '@walkboard/domain/time';
import { found, page, refusal, type MemoryHandlers } from './records';

const jobWith = (data, part, id) =>
  found(data.jobs, data.jobs.find((job) => job[part].some((each) => each.id === id))?.id);

function conflictsOfChange(data, changed) {
  const job = found(data.jobs, changed.id);
  const spansOf = (each) => spansOfPlan(each, each, data.company.timezone);
  const busy = data.jobs.flatMap((each) => spansOf(each === job ? changed : each));
  return conflictsOf(spansOf(changed), busy, spansOf(job)).map((span) => ({
    ...span,
    name: found([...data.users, ...data.trucks], holderOf(span)).name,
  }));
}

/** Stores a job's new plan, or refuses with its conflicts. */
function store(data, changed, { force }) {
  const conflicts = conflictsOfChange(data, changed);
  if (conflicts.length > 0 && !force) throw refusal(409, 'conflict', 'Not free', { conflicts });
  return Object.assign(found(data.jobs, changed.id), changed, { days: inOrder(changed.days) });
}

function crewWith(data, crew, fields) {
  const edited = editedCrew({ id: fields.id ?? randomUUID(), ...crew, updatedAt: nowInstant() }, fields);
  const people = edited.userIds.map((id) => found(data.users, id));
  const truckName = edited.truckId && found(data.trucks, edited.truckId).name;
  return { ...edited, ...fillRoles(people, edited), truckName, userNames: people.map(({ name }) => name) };
}

function withCrews(data, job, day, wanted) {
  const others = job.assignments.filter(({ jobDayId }) => jobDayId !== day.id);
  return {
    ...job,
    assignments: [...others, ...wanted.map((fields) => crewWith(data, emptyCrew(day), fields))],
  };
}

function storeDay(data, job, day, body) {
  const edited = { ...job, days: [...job.days.filter(({ id }) => id !== day.id), day] };
  store(
    data,
    body.sameCrewAsDayBefore ? withCrews(data, edited, day, crewsOfDayBefore(edited, day)) : edited,
    body,
  );
  return day;
}

function storeCrew(data, job, crew, body) {
  store(data, { ...job, assignments: [...job.assignments.filter(({ id }) => id !== crew.id), crew] }, body);
  return crew;
}

export const handlers: MemoryHandlers = {
  createAssignment({ data, body }) {
    const job = jobWith(data, 'days', body.jobDayId);
    return storeCrew(data, job, crewWith(data, emptyCrew(found(job.days, body.jobDayId)), body), body);
  },

  updateAssignment({ data, params, body }) {
    const job = jobWith(data, 'assignments', params.id);
    return storeCrew(data, job, crewWith(data, found(job.assignments, params.id), body), body);
  },

  saveDayAssignments({ data, params, body }) {
    const job = jobWith(data, 'days', params.id);
    const changed = withCrews(data, job, found(job.days, params.id), body.assignments);
    return page(crewsOf(store(data, changed, body), params.id));
  },

  createDay({ data, params, body }) {
    const day = {
      ...body,
      ...newDayHours(body, data.company.timezone),
      jobId: params.id,
      updatedAt: nowInstant(),
    };
    return storeDay(data, found(data.jobs, params.id), day, body);
  },

  updateDay({ data, params, body }) {
    const job = jobWith(data, 'days', params.id);
    const stored = found(job.days, params.id);
    const hours = editedHours(stored, body, data.company.timezone);
    return storeDay(data, moveDay(job, params.id, hours), { ...stored, ...body, ...hours }, body);
  },

  deleteDay({ data, params, body }) {
    const job = jobWith(data, 'days', params.id);
    const days = job.days.filter(({ id }) => id !== params.id);
    store(data, { ...withCrews(data, job, params, []), days }, body);
    return { ok: true };
  },

  previewReschedule({ data, query }) {
    const job = found(data.jobs, query.jobId);
    return {
      conflicts: conflictsOfChange(data, reschedule(job, job, query, data.company.timezone).plan),
    };
  },

  rescheduleJob({ data, params, body }) {
    const job = found(data.jobs, params.id);
    const kept = body.keepCrew ? job : { ...job, assignments: [] };
    const { plan, arrival } = reschedule(kept, job, body, data.company.timezone);
    return store(data, { ...plan, ...arrival }, body);
  },
};
