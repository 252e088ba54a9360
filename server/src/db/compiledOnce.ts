import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Compilable,
} from 'kysely';
import type { Scope } from '../scope';
import { scopedTo } from './companyScope';
import type { Db } from './connection';
import type { Tables } from './tables';

const compiler = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_target, name: string) => new Slot(name) });

type Build<Args, Result> = (db: Db, args: Args) => Compilable<Result>;

/** As `compiledOnce`, for the few queries that run before the company is known. */
export function compiledOnceUnscoped<Args extends object, Result>(build: Build<Args, Result>) {
  const compiled = build(compiler, slots as Args).compile();
  return async (db: Db, args: Args): Promise<Result[]> => {
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Result>({ ...compiled, parameters })).rows;
  };
}

/**
 * A company-scoped query that is built once, at load, and not on every call; building a large one costs
 * more than running it. `build` gets placeholders, so it may use its arguments as values but not look at them.
 */
export function compiledOnce<Args extends object, Result>(build: Build<Args, Result>) {
  const run = compiledOnceUnscoped((db, args: Args & { companyId: string }) =>
    build(scopedTo(db, args.companyId), args),
  );
  return ({ db, company }: Scope, args: Args) => run(db, { ...args, companyId: company.id });
}
