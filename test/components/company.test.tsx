import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';

test("a phone's switch gives a dispatcher the money, which frees the switches that need it", async () => {
  const server = memoryServer();
  const dispatcher = server.data.addUser('dispatcher');
  await launch(server, { user: server.data.addUser('owner'), link: `people/${dispatcher.id}` });
  expect(
    await screen.findByText(/Does not see money, customer messages or the Company area/),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/turn on “See and record money” first/)).toHaveLength(2);

  fireEvent(screen.getByLabelText('See and record money'), 'valueChange', true);
  expect(
    await screen.findByText(/^Sees every job, every customer, office notes and money\./),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/turn on “See and record money” first/)).toBeNull();
  await waitFor(() => expect(dispatcher.permissions).toContain('finance'));
});

test("a manager unlocks an owner, and is offered nothing else over the owner's sign-in", async () => {
  const server = memoryServer();
  const owner = server.data.addUser('owner', { lockedOut: true });
  await launch(server, { user: server.data.addUser('manager'), link: `people/${owner.id}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Unlock' }));
  await waitFor(() => expect(owner.lockedOut).toBe(false));
  expect(screen.queryByRole('button', { name: /Deactivate|Change role/ })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Edit person' }));
  expect(await screen.findByText(/Only an owner can change an office user's/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Work email')).toBeNull();
});
