import type { Assignment, Job } from '@walkboard/domain/api/records/job';
import type { ClockAction } from '@walkboard/domain/clock';
import { addMinutes, laterOf, minutesBetween, nowInstant, toWallClock } from '@walkboard/domain/time';
import type { Demo } from './demo';
import { TEST_LOGINS } from './people';
import { scrawl } from './signature';

/** Each tap, and how far through the assignment it comes. */
type Routine = [ClockAction, number][];

const LUNCH: Routine = [
  ['break', 0.62],
  ['resume', 0.7],
];
const WHOLE_MOVE: Routine = [
  ['start', 0],
  ['loading', 0.01],
  ['driving', 0.42],
  ['unloading', 0.54],
  ...LUNCH,
  ['stop', 0.97],
];

const EXTRAS = [
  { label: 'Wardrobe box', qty: 3, unitCents: 1500 },
  { label: 'Long carry, over 75 ft', qty: 1, unitCents: 9000 },
  { label: 'Mattress bag', qty: 2, unitCents: 1200 },
];

function routineOf(job: Job, { jobDayId }: Assignment): Routine {
  if (job.days.length === 1) return WHOLE_MOVE;
  const stage = job.days.find(({ id }) => id === jobDayId)?.stage ?? 'packing';
  return [[stage === 'packing' ? 'start' : stage, 0], ...LUNCH, ['stop', 0.97]];
}

/** Makes every tap that is due by now. */
async function tapClocks(demo: Demo, job: Job) {
  for (const assignment of job.assignments) {
    const minutes = minutesBetween(assignment.start, assignment.end);
    const emails = demo.people.flatMap(({ id, email }) =>
      email && assignment.userIds.includes(id) ? email : [],
    );
    await Promise.all(
      emails.map(async (email, place) => {
        const person = await demo.as(email);
        for (const [action, share] of routineOf(job, assignment)) {
          const at = addMinutes(assignment.start, Math.round(minutes * share) + place);
          if (at < nowInstant())
            await person.call('tapClock', { params: { id: job.id }, body: { action, at } });
        }
      }),
    );
  }
}

async function finish({ owner, db }: Demo, job: Job, closedAt: string, signature: Blob) {
  const params = { id: job.id };
  const extra = job.number % 6 === 0 && EXTRAS[(job.number / 6) % EXTRAS.length];
  const signedAt = addMinutes(closedAt, -15);
  if (extra) await owner.call('addExtra', { params, body: extra });
  await owner.call('signContract', { params, body: { signerName: job.customer.name, signedAt } }, signature);
  await owner.call('closeOut', { params });
  // Close-out always takes the present time.
  await db.updateTable('jobs').set({ closedAt }).where('id', '=', job.id).execute();
}

/** Works every move up to the present. Those of the test logins today are left for whoever signs in. */
export async function addWork(demo: Demo): Promise<void> {
  const { owner } = demo;
  const signature = await scrawl();
  const today = toWallClock(nowInstant(), owner.company.timezone).date;
  const loginIds = demo.people
    .filter((person) => TEST_LOGINS.some(({ email }) => email === person.email))
    .map(({ id }) => id);

  for (const { id, arrivalStart } of demo.jobs) {
    if (!arrivalStart || arrivalStart > nowInstant()) continue;
    const job = await owner.call('getJob', { params: { id } });
    const hasLogin = job.assignments.some(({ userIds }) =>
      userIds.some((userId) => loginIds.includes(userId)),
    );
    const isCurrent = job.days.some(({ date }) => date >= today);
    if (job.status !== 'booked' || (isCurrent && hasLogin)) continue;

    await tapClocks(demo, job);
    const end = [...job.days, ...job.assignments].map((span) => span.end).reduce(laterOf);
    if (!isCurrent && end < nowInstant()) await finish(demo, job, end, signature);
  }
}
