import type { jobRoutes } from '@walkboard/domain/api/jobs';
import { NO_WINDOW, windowAfter, windowProblem, type ArrivalWindow } from '@walkboard/domain/arrival';
import { nextStatuses, type JobStatus } from '@walkboard/domain/status';
import { nowInstant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import { endOpenEntries } from '../crew/endOpenEntries';
import { addCustomer } from '../customers/customers';
import { editRecord, editTime, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Call } from '../http/handlers';
import { Invalid, invalid, Refusal } from '../http/refusal';
import { followJob } from '../plan/followJob';
import { nextJobNumber } from './numbers';
import { saveAddresses } from './saveAddresses';

type Creating = Call<typeof jobRoutes.createJob>;

function checkWindow(status: JobStatus, window: ArrivalWindow): ArrivalWindow {
  const problems = windowProblem(status, window);
  if (problems) throw new Invalid(problems);
  return window;
}

function checkStatusChange(from: JobStatus, to: JobStatus): void {
  const allowed = nextStatuses(from);
  if (to === from || allowed.includes(to)) return;
  const words =
    allowed.length === 0
      ? {
          en: 'This job is completed or cancelled, so its status no longer changes.',
          es: 'Este trabajo está completado o cancelado, así que su estado ya no cambia.',
        }
      : {
          en: 'A job goes from lead to estimated to booked, a step at a time. The clock starts it, and close-out completes it.',
          es: 'Un trabajo avanza paso a paso hasta quedar reservado. El reloj lo inicia y el cierre lo completa.',
        };
  throw new Refusal(409, 'invalid_transition', words, { allowed });
}

async function customerIdFor(call: Creating): Promise<string> {
  const { customerId, customer } = call.body;
  if (customerId) return customerId;
  if (customer) return (await addCustomer(call, customer, 'customer.phone')).id;
  throw invalid('customerId', { en: 'A job needs a customer', es: 'Un trabajo necesita un cliente' });
}

/** Gives the job's id. */
export async function createJob(call: Creating): Promise<string> {
  const { company, body } = call;
  const { id, addresses = [], customer: _customer, ...fields } = body;
  const repeat = await findRepeat(call, 'jobs', id);
  if (repeat) return repeat.id;

  const job = await call.db
    .insertInto('jobs')
    .values({
      ...fields,
      ...checkWindow(body.status, windowAfter(NO_WINDOW, body, company.timezone)),
      ...newRecord(call, id),
      customerId: await customerIdFor(call),
      number: await nextJobNumber(call),
      taxRateBps: company.taxRateBps,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (addresses.length > 0) await saveAddresses(call, job.id, addresses);
  await followJob(call, null, job);
  return job.id;
}

export async function updateJob(call: Call<typeof jobRoutes.updateJob>): Promise<void> {
  const { addresses, force, accepted, ...changes } = call.body;
  const before = await lockRecord(call, 'jobs', call.params.id);
  // First, so that an edit of an older version is told that, and not what is wrong with it now.
  editTime(before, changes.updatedAt);
  const status = changes.status ?? before.status;
  checkStatusChange(before.status, status);
  const window = windowAfter(before, changes, call.company.timezone);
  const isCancelling = status === 'cancelled' && before.status !== 'cancelled';

  const after = await editRecord(call, 'jobs', before, {
    ...changes,
    ...checkWindow(status, window),
    closedAt: isCancelling ? nowInstant() : undefined,
  });
  if (addresses) await saveAddresses(call, after.id, addresses);
  await followJob(call, before, after, { force, accepted });
  if (!isCancelling) return;
  await endOpenEntries(call, after.id);
  await logActivity(call, { kind: 'job_cancelled', jobId: after.id, jobNumber: after.number });
}
