import type { closeOutRoutes } from '@walkboard/domain/api/closeOut';
import { DONE } from '@walkboard/domain/api/fields';
import { isWorkable, minutesByStage } from '@walkboard/domain/clock';
import { lineAmount } from '@walkboard/domain/money';
import { isClosed } from '@walkboard/domain/status';
import { nowInstant } from '@walkboard/domain/time';
import { readPrices } from '../billing/estimate';
import { addLine, removeLine } from '../billing/lines';
import { compiledOnce } from '../db/compiledOnce';
import { claimedTime, findRepeat, lockRecord } from '../db/records';
import type { Row } from '../db/tables';
import type { Handlers } from '../http/handlers';
import { forbidden, notFound, Refusal } from '../http/refusal';
import { deliverableJob, visibleJob } from '../jobs/access';
import { readJob } from '../jobs/readJobs';
import { announce } from '../live/events';
import { noteCloseOut } from '../myJobs/noteCrewChanges';
import { readPlan } from '../plan/storedPlan';
import type { Acting } from '../scope';
import { isSigned } from './contracts';
import { endOpenEntries } from './endOpenEntries';
import { checkMadeInTime, notWorkable } from './lateness';
import { selectEntries } from './timeEntries';

const NOT_OWN_EXTRA = {
  en: 'Someone else added this extra. Ask the office to remove it.',
  es: 'Otra persona añadió este extra. Pide a la oficina que lo quite.',
};

const entriesOf = compiledOnce((db, { id }: { id: string }) =>
  selectEntries(db).where('jobId', '=', id).orderBy('start'),
);

async function complete(scope: Acting, job: Row<'jobs'>) {
  if (!(await isSigned(scope, job.id)))
    throw new Refusal(409, 'contract_not_signed', { en: 'Contract not signed', es: 'Contrato sin firmar' });
  if (!isWorkable(job.status)) throw notWorkable(job);

  const running = (await entriesOf(scope, job)).filter(({ end }) => end === null);
  if (running.length > 0) {
    const names = running.map(({ userName }) => userName).join(', ');
    const words = { en: `Clocks are still running: ${names}`, es: `Aún hay relojes en marcha: ${names}` };
    throw new Refusal(409, 'clock_running', words, { userIds: running.map(({ userId }) => userId) });
  }

  await scope.db
    .updateTable('jobs')
    .set({ status: 'completed', closedAt: nowInstant() })
    .where('id', '=', job.id)
    .execute();
  await endOpenEntries(scope, job.id);
  await noteCloseOut(scope, job, (await readPlan(scope, job.id)).assignments);
  await announce(scope, 'jobs', { jobId: job.id });
}

export const closeOutHandlers: Handlers<typeof closeOutRoutes> = {
  async addExtra(call) {
    const { id, createdAt, ...fields } = call.body;
    const job = await lockRecord(call, 'jobs', call.params.id);
    const repeat = await findRepeat(call, 'estimate_lines', id);
    const madeAt = repeat?.createdAt ?? claimedTime(createdAt);
    const { mayRead } = await deliverableJob(call, job.id, madeAt);
    if (!repeat) checkMadeInTime(job, madeAt);
    const line = await addLine(call, job.id, {
      ...fields,
      id,
      madeAt,
      kind: 'extra',
      late: isClosed(job.status),
    });
    // Someone who was taken off the job learns nothing of what the office has changed since.
    return mayRead ? line : { ...line, ...fields, amountCents: lineAmount(fields) };
  },

  async removeExtra(call) {
    await visibleJob(call, call.params.id);
    const job = await lockRecord(call, 'jobs', call.params.id);
    const line = await call.db
      .selectFrom('estimate_lines')
      .select(['id', 'createdBy'])
      .where((eb) => eb.and({ id: call.params.lineId, jobId: job.id, kind: 'extra' }))
      .executeTakeFirstOrThrow(notFound);
    if (line.createdBy !== call.actor.id) throw forbidden(NOT_OWN_EXTRA);
    if (!isWorkable(job.status)) throw notWorkable(job);
    await removeLine(call, line.id);
    return DONE;
  },

  async getCloseOut(call) {
    const job = await visibleJob(call, call.params.id);
    const prices = await readPrices(call, job);
    const entries = await entriesOf(call, job);
    return {
      ...prices,
      extras: prices.lines
        .filter(({ kind }) => kind === 'extra')
        .map((line) => ({ ...line, mine: line.createdBy === call.actor.id })),
      stages: minutesByStage(entries, nowInstant()),
      runningClocks: entries.filter(({ end }) => end === null),
      contractSigned: await isSigned(call, job.id),
    };
  },

  async closeOut(call) {
    await visibleJob(call, call.params.id);
    const job = await lockRecord(call, 'jobs', call.params.id);
    if (job.status !== 'completed') await complete(call, job);
    return readJob(call, job.id);
  },
};
