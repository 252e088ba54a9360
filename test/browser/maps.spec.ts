import { bookMove } from '../support/moves';
import { button, expect, tab, test, text } from './fixtures';

test.use({ serverSettings: { YANDEX_MAPS_KEY: 'a-test-key' } });

const MARKUP = `<img src=x onerror="document.title='run'"> O'Neil`;
const place = (line, lat, lng, kind = 'origin') => ({ kind, line, lat, lng });

/** Opens a link with Yandex's address answered by `answer`, so that no test reaches the service. */
async function openWithYandex(
  open,
  person,
  path,
  answer = (route) => route.fulfill({ path: 'test/standIns/yandexMaps.js' }),
) {
  const page = await open(person, 'settings', {
    size: 'tablet',
    colorScheme: 'dark',
    serviceWorkers: 'block',
  });
  await page.context().route(/yandex/, answer);
  await page.goto(path);
  return { page, map: page.frameLocator('iframe') };
}

test('the route is a line through the stored points, and an address without any is listed', async ({
  open,
  company: { owner },
}) => {
  const addresses = [
    place(MARKUP, 40.7, -74),
    { kind: 'stop', line: 'Storage unit 4' },
    place('9 Elm St', 40.8, -73.9, 'destination'),
  ];
  const job = await bookMove(owner, { addresses });
  const { page, map } = await openWithYandex(open, owner, `jobs/${job.id}?section=map`);

  await expect(map.locator('main')).toHaveAttribute('data-line', '[[-74,40.7],[-73.9,40.8]]');
  await expect(map.locator('main')).toHaveAttribute('data-theme', 'dark');
  await expect(button(map, MARKUP)).toHaveText('1');
  await expect(map.locator('img')).toHaveCount(0);
  await expect(text(page, 'for lack of coordinates: Storage unit 4')).toBeVisible();
});

test("near moves share a cluster, a pin shows its job's preview, and markup stays text", async ({
  open,
  company: { owner },
}) => {
  for (const name of ['Ann Near', 'Bob Near'])
    await bookMove(owner, { customer: { name }, addresses: [place('1 Main St', 40.7, -74)] });
  await bookMove(owner, { customer: { name: MARKUP }, addresses: [place('"><b>Far Rd', 41.2, -73.2)] });
  const { page, map } = await openWithYandex(open, owner, 'map');

  await expect(map.getByRole('button', { name: 'Ann Near' })).toHaveText('2');
  await button(map, `#3 ${MARKUP}, "><b>Far Rd`).click();
  await expect(map.locator('img, b')).toHaveCount(0);
  await text(page, MARKUP).click();
  await expect(tab(page, 'Overview')).toBeVisible();
});

test('when the map fails to load, the addresses show', async ({ open, company: { owner } }) => {
  await bookMove(owner, { addresses: [place('1 Main St', 40.7, -74)] });
  const { page } = await openWithYandex(open, owner, 'map', (route) => route.abort());
  await expect(text(page, 'The map is not available')).toBeVisible();
  await expect(text(page, '1 Main St')).toBeVisible();
});
