import { quarters } from '../support/mediaFiles';
import { assign, bookMove } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';

const row = (page, name) => page.getByRole('button', { name });

async function moveWithSofa(owner) {
  const job = await bookMove(owner);
  const sofa = await owner.call('createCatalogItem', { body: { name: 'Sofa', room: 'Den', volumeCuFt: 50 } });
  await owner.call('createInventoryItem', { params: job, body: { catalogItemId: sofa.id, qty: 2 } });
  return job;
}

test("from an empty catalog, a home is listed room by room and gives the job's volume", async ({
  company,
  open,
}) => {
  const job = await bookMove(company.owner);
  const page = await open(company.owner, `jobs/${job.id}?section=inventory`);
  await button(page, 'Add items').click();
  await button(page, 'Use the starter catalog').click();
  await button(page, 'One more: Armoire').click();

  await button(page, 'New room').click();
  await input(page, 'Name').fill('Guest bedroom');
  await button(page, 'Add').click();
  await expect(input(page, 'Quantity: Armoire')).toHaveValue('');
  await button(page, 'One more: Armoire').dblclick();
  await input(page, 'Search the catalog').fill('book box');
  await input(page, 'Quantity: Small (book) box').fill('15');
  await expect(text(page, '18 pieces · 142.5 cu ft')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Guest bedroom' })).toBeVisible();
  await button(page, 'Set job volume to 143 cu ft').click();
  await expect(text(page, 'The job’s volume matches')).toBeVisible();
  expect((await company.owner.call('getJob', { params: job })).volumeCuFt).toBe(143);
});

test('an item is counted anew, moved and removed', async ({ company, open }) => {
  const job = await moveWithSofa(company.owner);
  const page = await open(company.owner, `jobs/${job.id}?section=inventory`);
  await row(page, /× Sofa/).click();
  await input(page, 'Quantity').fill('3');
  await input(page, 'Room').fill('Attic');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Attic' })).toBeVisible();
  await expect(text(page, '3 pieces · 150 cu ft')).toBeVisible();

  await row(page, /× Sofa/).click();
  await button(page, 'Remove item').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'No inventory yet')).toBeVisible();
});

test('an item that the catalog lacks is added in mid-survey, and a failed save loses no count', async ({
  company,
  open,
}) => {
  const job = await moveWithSofa(company.owner);
  const page = await open(company.owner, `jobs/${job.id}?section=inventory`);
  await button(page, 'Add items to Den').click();
  await button(page, 'One less: Sofa').click();
  await input(page, 'Search the catalog').fill('Pool table');
  await button(page, 'Add to catalog').click();
  await input(page, 'Volume (cu ft)').fill('100');
  await button(page.getByLabel('New catalog item'), 'Save').click();
  await button(page, 'One more: Pool table').click();

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, 'Cannot reach the server')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Set job volume to 150 cu ft')).toBeVisible();
});

test('the catalog is started and edited in the Company area', async ({ company, open }) => {
  const job = await bookMove(company.owner);
  const dispatcher = await open(await company.hire('dispatcher'), `jobs/${job.id}/add-items`);
  await expect(text(dispatcher, 'Ask an owner or manager')).toBeVisible();

  const page = await open(company.owner, 'company', { size: 'tablet' });
  await row(page, /^Catalog/).click();
  await button(page, 'Use the starter catalog').click();
  await expect(text(dispatcher, 'Armoire')).toBeVisible();
  await row(page, /^Armoire/).click();
  await input(page, 'Volume (cu ft)').fill('42,5');
  await input(page, 'Offer this item').click();
  await button(page, 'Save').click();
  await expect(row(page, /^Armoire.*42.5 cu ft.*Not offered/)).toBeVisible();
  await expect(text(dispatcher, 'Armoire')).toBeHidden();
});

test("the crew reads the inventory and an item's photo, offline too, and cannot change it", async ({
  company,
  open,
}) => {
  const { owner } = company;
  const job = await moveWithSofa(owner);
  const helper = await company.hire('helper');
  await assign(owner, job, [helper]);

  const office = await open(owner, `jobs/${job.id}?section=inventory`, { size: 'desktop' });
  const chooser = office.waitForEvent('filechooser');
  await button(office, 'Add photo: Sofa').click();
  const buffer = await quarters().jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'sofa.jpg', mimeType: 'image/jpeg', buffer });
  const photoIds = async () => (await helper.call('listInventory', { params: job })).items[0].photoIds;
  await expect.poll(photoIds).toHaveLength(1);

  const page = await open(helper, `my-jobs/${job.id}`);
  await expect(tab(page, 'Inventory')).toBeVisible();
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  await expect.poll(fetched).toContain('/inventory');
  await expect.poll(fetched).toContain('/media?inventory=true');
  await page.context().setOffline(true);
  await tab(page, 'Inventory').click();
  await expect(text(page, '2 pieces · 100 cu ft')).toBeVisible();
  await expect(row(page, /^Photo by Olive Owner/)).toBeVisible();
  await expect(row(page, /Sofa|Add items|volume/)).toHaveCount(0);
});
