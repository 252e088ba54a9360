import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { chores, tasks } from '../features';
import { scopeOf } from '../scope';
import type { Services } from '../services';

export function startWorker(pool: pg.Pool, services: Services): Promise<Runner> {
  const taskList: TaskList = {};
  for (const chore of chores) taskList[chore.name] = () => chore.run(services);
  for (const task of tasks) {
    taskList[task.name] = async (stored, { job }) => {
      const { companyId, payload } = stored as { companyId: string; payload: never };
      const scope = await scopeOf(services.unscopedDb, companyId);
      await task.run({ ...scope, services, isLastAttempt: job.attempts >= job.max_attempts }, payload);
    };
  }
  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(chores.map(({ name, schedule }) => ({ task: name, match: schedule }))),
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.log.warn(message);
    }),
  });
}
