import { bookMove } from '../support/moves';
import { button, expect, test, text } from './fixtures';

test('with no key, the route is its addresses, with the reason and nothing to retry', async ({
  open,
  company: { owner },
}) => {
  const job = await bookMove(owner, {
    addresses: [{ kind: 'origin', line: '1 Main St', lat: 40.7, lng: -74 }],
  });
  const page = await open(owner, `jobs/${job.id}?section=map`);
  await expect(text(page, 'until the server has a Yandex Maps key')).toBeVisible();
  await expect(button(page, 'Open in maps: 1 Main St')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
});
