import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from './freePort';

const FROM_SOURCE = ['--import', 'tsx', path.resolve(import.meta.dirname, '../server/src/main.ts')];

interface Options {
  /** What Node runs. By default, the production entry point from its source. */
  args?: string[];
  port?: number;
  /** The descriptor of a file for its standard output. */
  log?: number;
}

/** A server in a process of its own, by default on a free port. It resolves once `/health` answers. */
export async function startServerProcess(environment: Record<string, string>, options: Options = {}) {
  const { args = FROM_SOURCE, port = await freePort(), log = 'inherit' } = options;
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, args, {
    env: { ...process.env, PUBLIC_URL: url, ...environment, HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', log, 'inherit'],
  });
  const exited = once(child, 'exit');
  const isUp = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isUp())) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server ended before it answered.');
    await pause(100);
  }
  return {
    url,
    port,
    pid: child.pid,
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      await exited;
    },
  };
}
