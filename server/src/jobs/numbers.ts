import type { Scope } from '../scope';

/** The counter's row stays locked until the job is stored, so numbers have neither twins nor gaps. */
export async function nextJobNumber({ db, company }: Scope): Promise<number> {
  const { last } = await db
    .insertInto('job_numbers')
    .values({ companyId: company.id, last: 1 })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet((eb) => ({ last: eb('job_numbers.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return last;
}
