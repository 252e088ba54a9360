import type { Conflict, Forcing } from '@walkboard/domain/api/plan';
import type { Assignment } from '@walkboard/domain/api/records/job';
import { fillRoles } from '@walkboard/domain/plan/crewRoles';
import { holdUntil } from '@walkboard/domain/plan/holds';
import { isClosed } from '@walkboard/domain/status';
import { laterOf, nowInstant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import type { Row } from '../db/tables';
import { announce } from '../live/events';
import { noteCrewChanges } from '../myJobs/noteCrewChanges';
import type { Acting } from '../scope';
import { findConflicts } from './conflicts';
import { lockHolders, lockJobOf, type Holders, type PlanPart } from './locks';
import { busy, inactive } from './refusals';
import { partOf, readPlan, writePlan, type CrewRow, type DayRow, type StoredPlan } from './storedPlan';

/** An event holds at most 8,000 bytes. */
const IDS_IN_AN_EVENT = 150;

type PlanEdit = (plan: StoredPlan, job: Row<'jobs'>) => StoredPlan | Promise<StoredPlan>;

interface PlanChange {
  job: Row<'jobs'>;
  before: StoredPlan;
  after: { days: DayRow[]; assignments: (CrewRow & Assignment)[] };
}

const membersOf = (crew: CrewRow, { people }: Holders) => crew.userIds.map((id) => partOf(people, id));

function withNames(crew: CrewRow, holders: Holders) {
  const truckName = crew.truckId && partOf(holders.trucks, crew.truckId).name;
  return { ...crew, truckName, userNames: membersOf(crew, holders).map(({ name }) => name) };
}

/** Fills in the roles of an edited crew. Someone inactive stays on past work, but is given no more. */
function settleCrew(crew: CrewRow, was: CrewRow | undefined, holders: Holders): CrewRow {
  if (crew === was) return crew;
  const kept = was && crew.end <= laterOf(was.end, nowInstant()) ? [was.truckId, ...was.userIds] : [];
  const members = membersOf(crew, holders);
  const truck = crew.truckId ? [partOf(holders.trucks, crew.truckId)] : [];
  const barred = [...truck, ...members].find(({ id, active }) => !active && !kept.includes(id));
  if (barred) throw inactive(barred.id === crew.truckId ? 'truckId' : 'userIds', barred.name);
  return { ...crew, ...fillRoles(members, crew) };
}

function settle(before: StoredPlan, { days, assignments }: StoredPlan, holders: Holders, zone: string) {
  const old = new Map(before.assignments.map((crew) => [crew.id, crew]));
  return {
    days: days.map((day) => ({ ...day, holdUntil: holdUntil(day, days, zone) })),
    assignments: assignments.map((crew) => settleCrew(crew, old.get(crew.id), holders)),
  };
}

async function passConflicts(acting: Acting, job: Row<'jobs'>, conflicts: Conflict[], forcing: Forcing) {
  if (conflicts.length === 0) return;
  const { force, accepted } = forcing;
  if (!force || (accepted && conflicts.some(({ key }) => !accepted.includes(key)))) throw busy(conflicts);
  const names = [...new Set(conflicts.map(({ name }) => name))];
  await logActivity(acting, { kind: 'assignment_forced', jobId: job.id, jobNumber: job.number, names });
}

async function tellOfChange(acting: Acting, job: Row<'jobs'>, before: CrewRow[], after: CrewRow[]) {
  if (!isClosed(job.status)) await noteCrewChanges(acting, job, { before, after });
  const staying = new Set(after.flatMap(({ userIds }) => userIds));
  const takenOff = [...new Set(before.flatMap(({ userIds }) => userIds))].filter((id) => !staying.has(id));
  do {
    await announce(acting, 'jobs', { jobId: job.id, alsoUserIds: takenOff.splice(0, IDS_IN_AN_EVENT) });
  } while (takenOff.length > 0);
}

/**
 * The one way in which a job's days and assignments change, inside the caller's transaction. `edit` gets the
 * plan once the job is locked, and gives the plan as it should be. Its people and trucks are locked before
 * their busy times are read, so of two changes that want the same person, the second sees the first.
 */
export async function changePlan(
  acting: Acting,
  part: PlanPart,
  forcing: Forcing,
  edit: PlanEdit,
): Promise<PlanChange> {
  const job = await lockJobOf(acting, part);
  const before = await readPlan(acting, job.id);
  const wanted = await edit(before, job);
  const holders = await lockHolders(acting, wanted.assignments);
  const plan = settle(before, wanted, holders, acting.company.timezone);
  const after = { ...plan, assignments: plan.assignments.map((crew) => withNames(crew, holders)) };

  await passConflicts(acting, job, await findConflicts(acting, job, before, after), forcing);
  await writePlan(acting, before, plan);
  await tellOfChange(acting, job, before.assignments, plan.assignments);
  return { job, before, after };
}
