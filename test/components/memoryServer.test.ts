import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { routes } from '@walkboard/domain/api/routes';
import { handlers } from '../standIns/memoryServer';

const APP = path.resolve(__dirname, '../../app/src');

test('the in-memory server serves every JSON route that the app calls', () => {
  const source = readdirSync(APP, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(APP, file), 'utf8'))
    .join();
  const called = Object.keys(routes).filter(
    (name) => typeof routes[name].reply !== 'string' && source.includes(`'${name}'`),
  );
  expect(called).toContain('getMe');
  expect(called.filter((name) => !handlers[name])).toEqual([]);
});

test('it serves no route that the real server lacks', () => {
  expect(Object.keys(handlers).filter((name) => !routes[name])).toEqual([]);
});
