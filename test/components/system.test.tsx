import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, DeviceEventEmitter, KeyboardAvoidingView, Linking, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { around, press, raiseKeyboard, testOn } from './phone';

const SIDES = { top: 'Top', right: 'Right', bottom: 'Bottom', left: 'Left' };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

afterEach(() => (initialWindowMetrics.insets = NO_INSETS));

async function start(role, link, size) {
  const server = memoryServer();
  const user = role && server.data.addUser(role);
  const job = server.data.addJob({ crew: role === 'helper' ? [user] : [] });
  return { job, ...(await launch(server, { user, size, link: link.replace(':id', job.id) })) };
}

/** How many of the views around an element keep it clear of each inset. */
function guardsOf(element) {
  const views = around(element, ({ type }) => typeof type === 'string');
  const guards = (side) => (view) =>
    view.props.edges?.[side] === 'additive' ||
    StyleSheet.flatten(view.props.style)?.[`padding${SIDES[side]}`] === initialWindowMetrics.insets[side];
  return Object.fromEntries(Object.keys(SIDES).map((side) => [side, views.filter(guards(side)).length]));
}

describe('the notch and the system bars are avoided, once each', () => {
  beforeEach(() => (initialWindowMetrics.insets = { top: 59, right: 47, bottom: 34, left: 49 }));
  const guardsAt = async (role, name) => guardsOf(await screen.findByRole(role, { name }));

  test('by the header, a list and the tab bar', async () => {
    await start('owner', 'jobs');
    expect(await guardsAt('button', 'Settings')).toEqual({ top: 1, right: 1, bottom: 0, left: 1 });
    expect(await guardsAt('button', /Job #1/)).toEqual({ top: 0, right: 1, bottom: 0, left: 1 });
    expect(await guardsAt('tab', 'Jobs')).toEqual({ top: 0, right: 1, bottom: 1, left: 1 });
  });

  test('by the rail and the list beside it', async () => {
    await start('owner', 'jobs', 'tablet');
    expect(await guardsAt('tab', 'Jobs')).toEqual({ top: 0, right: 0, bottom: 1, left: 1 });
    expect(await guardsAt('button', /Job #1/)).toEqual({ top: 0, right: 1, bottom: 1, left: 0 });
  });

  test("by a crew's list, which has no bar under it", async () => {
    await start('helper', 'my-jobs');
    expect(await guardsAt('button', /Carla Customer/)).toEqual({ top: 0, right: 1, bottom: 1, left: 1 });
  });

  test('by the foot of a form', async () => {
    await start('owner', 'job-form');
    expect(await guardsAt('button', 'Save')).toEqual({ top: 0, right: 1, bottom: 1, left: 1 });
  });

  test('by the sign-in', async () => {
    await start(undefined, '');
    expect(await guardsAt('button', 'Send code')).toEqual({ top: 1, right: 1, bottom: 1, left: 1 });
  });
});

test.each([
  ['the sign-in', undefined, '', 'Work email'],
  ['a form', 'owner', 'job-form', 'Customer name'],
  ['a tab', 'owner', 'customers', 'Name, phone or email'],
])('%s ends above the keyboard', async (_name, role, link, label) => {
  await start(role, link);
  const [room] = around(await screen.findByLabelText(label), ({ type }) => type === KeyboardAvoidingView);
  expect(await raiseKeyboard(room, 336)).toHaveStyle({ paddingBottom: 336 });
});

test("the system's pickers and keyboard follow the chosen theme", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await start('owner', 'settings');
  expect(setScheme).toHaveBeenLastCalledWith('unspecified');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(setScheme).toHaveBeenLastCalledWith('dark'));
});

test('a link that reaches the running app opens its screen, and drops a question about the last', async () => {
  const { job } = await start('owner', 'jobs/:id');
  await press('Cancel job');
  await screen.findByRole('heading', { name: /^Cancel job #1/ });
  const [, hear] = Linking.addEventListener.mock.lastCall;
  await act(async () => hear({ url: 'walkboard://app/settings' }));
  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.queryByRole('heading', { name: /^Cancel job #1/ })).toBeNull();
  expect(job.status).toBe('booked');
});

testOn('android')("Back closes a tablet's job pane, and keeps its list", async () => {
  await start('owner', 'jobs', 'tablet');
  await press(/Job #1/);
  await screen.findByRole('heading', { name: 'Job #1' });
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.queryByRole('heading', { name: 'Job #1' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
});
