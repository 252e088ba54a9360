import { act, fireEvent, screen } from '@testing-library/react-native';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press } from './phone';

test('a pasted code signs in by itself, and the sign-in outlasts a restart with no signal', async () => {
  const server = memoryServer();
  server.data.addUser('dispatcher');
  const { device, unmount } = await launch(server);
  fireEvent.changeText(await screen.findByLabelText('Work email'), ' Dispatcher@Example.com ');
  await press('Send code');
  const input = await screen.findByLabelText('Sign-in code');
  await act(async () => fireEvent.changeText(input, ` ${server.data.codes[0].code} `));
  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();

  unmount();
  server.reachable = false;
  await launch(server, { device });
  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a change of role rebuilds the tabs with no new sign-in', async () => {
  const server = memoryServer();
  const user = server.data.addUser('manager');
  await launch(server, { user, link: 'customers' });
  await screen.findByRole('tab', { name: 'Customers', selected: true });

  Object.assign(user, { role: 'helper', permissions: [] });
  await act(async () => server.emit({ type: 'change', topic: 'me' }));
  expect(await screen.findAllByText('My Jobs')).not.toHaveLength(0);
  expect(screen.queryByRole('tab', { name: 'Customers' })).toBeNull();
});
