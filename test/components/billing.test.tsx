import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press } from './phone';

test('a payment saved as the signal drops is not queued, and what was typed stays', async () => {
  const server = memoryServer();
  const job = server.data.addJob();
  const { setOnline } = await launch(server, {
    user: server.data.addUser('owner'),
    link: `jobs/${job.id}?section=payments`,
  });
  await press('Add payment');
  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', 'decimal');
  fireEvent.changeText(screen.getByLabelText('Amount'), '19,99');

  await setOnline(false);
  await press('Save');
  await screen.findByText(/Cannot reach the server/);
  await setOnline(true);
  expect(server.requests.filter(({ name }) => name === 'createPayment')).toEqual([]);

  await press('Save');
  await press('Record anyway');
  expect(await screen.findByText('Overpaid by $19.99')).toBeOnTheScreen();
  expect(server.data.payments).toMatchObject([{ amountCents: 1999 }]);
});

test('a 403 hides the money tiles', async () => {
  const server = memoryServer();
  const user = server.data.addUser('manager');
  server.data.summary = { owedCents: 30000 };
  await launch(server, { user });
  await screen.findByRole('button', { name: 'Owed: $300.00' });

  user.permissions = ['jobs.viewAll'];
  await act(async () => server.emit({ type: 'change', topic: 'payments' }));
  await waitFor(() => expect(screen.queryByText('Owed')).toBeNull());
});
