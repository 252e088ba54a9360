import { readdirSync, readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { day } from '../support/moves';
import { expect, text } from './fixtures';

/** One column of the app's tables. They import React Native, which Node cannot load, so it reads their source. */
function columnOf(name, tables) {
  const files = readdirSync('app/src', { recursive: true }).filter((file) => tables.test(file));
  const source = files.map((file) => readFileSync(`app/src/${file}`, 'utf8')).join('\n');
  const values = [...source.matchAll(new RegExp(`\\b${name}: '([^']+)'`, 'g'))].map(([, value]) => value);
  expect(values.length).toBeGreaterThan(5);
  return values;
}

/** The records that links name: one of today's jobs that has photos, its customer, a person and a truck. */
export async function recordsToShow(owner) {
  for (const job of (await owner.call('listJobs', { query: { date: day(0) } })).items) {
    const [media] = (await owner.call('listMedia', { params: { id: job.id }, query: {} })).items;
    const crew = job.assignments.find(({ truckId }) => truckId);
    if (!media || !crew) continue;
    const { truckId, userIds } = crew;
    return { jobId: job.id, customerId: job.customer.id, mediaId: media.id, truckId, userId: userIds[0] };
  }
  throw new Error('The demo has no job today with a crew and photos.');
}

/** A link to every tab, screen, job section and company section that these records allow. */
export function everyLink(records) {
  const sectioned = (path) => {
    if (path === 'jobs/:jobId')
      return columnOf('name', /JobDetail\.tsx$/).map((name) => `jobs?jobId=:jobId&section=${name}`);
    return path === 'company/:section'
      ? columnOf('name', /company.sections\.ts$/).map((name) => `company/${name}`)
      : path;
  };
  return columnOf('path', /\b(screens|tabs)\.ts$/)
    .flatMap(sectioned)
    .map((path) => path.replace(/:(\w+)/g, (param, name) => records[name] ?? param));
}

/** Goes to a link as Back and Forward do, which spares starting the app again for each screen. */
export async function visit(page, link) {
  const before = await page.getByRole('main').elementHandle();
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${link}`);
  await before.waitForElementState('hidden');
  if (link.includes('section=')) await expect(page.getByRole('region', { name: /\d$/ })).toBeVisible();
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

/** Texts and controls that reach past the side of something that holds them, other than one that scrolls sideways. */
function overflowsOn(page) {
  return page.evaluate(() => {
    function sticksOut(element) {
      const { left, right } = element.getBoundingClientRect();
      for (let holder = element.parentElement; holder; holder = holder.parentElement) {
        const { overflowX, display, position } = getComputedStyle(holder);
        if (overflowX === 'auto') return false;
        const room = holder.getBoundingClientRect();
        // Some controls reach a little into their holder's padding, to be large enough for a thumb.
        const slack = overflowX === 'visible' ? 16 : 1;
        if (display !== 'contents' && (left < room.left - slack || right > room.right + slack)) return true;
        if (position === 'fixed') return false;
      }
      return false;
    }
    return [...document.querySelectorAll('[dir="auto"], button, input, textarea, [aria-checked]')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
      )
      .filter(sticksOut)
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** The button of the pages that stand in for a screen that is missing or has failed. */
const DEAD_END = /^(Go to start|Ir al inicio)$/;

export async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...(await text(page, DEAD_END).allInnerTexts()),
    ...serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await overflowsOn(page)).map((words) => `overflows: ${words}`),
  ];
}
