import type { AddressInput } from '@walkboard/domain/api/jobs';
import { isAnyOf } from '../db/expressions';
import { newRecord } from '../db/records';
import { idInUse } from '../http/refusal';
import type { Acting } from '../scope';

/** Makes these the job's addresses. Those that keep their id are updated in place, since days point to them. */
export async function saveAddresses(acting: Acting, jobId: string, addresses: AddressInput[]): Promise<void> {
  const rows = addresses.map((address, position) => ({
    ...address,
    ...newRecord(acting, address.id),
    jobId,
    position,
  }));
  const keptIds = rows.map(({ id }) => id);
  await acting.db
    .deleteFrom('addresses')
    .where('jobId', '=', jobId)
    .where((eb) => eb.not(isAnyOf('id', keptIds)))
    .execute();
  if (rows.length === 0) return;

  const saved = await acting.db
    .insertInto('addresses')
    .values(rows.map((row) => ({ floor: null, access: null, accessNote: null, ...row })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          position: eb.ref('excluded.position'),
          kind: eb.ref('excluded.kind'),
          line: eb.ref('excluded.line'),
          lat: eb.ref('excluded.lat'),
          lng: eb.ref('excluded.lng'),
          floor: eb.ref('excluded.floor'),
          access: eb.ref('excluded.access'),
          accessNote: eb.ref('excluded.accessNote'),
          updatedAt: eb.ref('excluded.updatedAt'),
        }))
        .where('addresses.jobId', '=', jobId),
    )
    .returning('id')
    .execute();
  if (saved.length < rows.length) throw idInUse();
}
