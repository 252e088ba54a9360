import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import { showFailure } from '@/components/Toast';
import { TopLayer } from '@/device/TopLayer';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press, raiseKeyboard, testOn } from './phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const layers = () => screen.UNSAFE_queryAllByType(TopLayer);

async function openJob(section) {
  const server = memoryServer();
  const link = `jobs/${server.data.addJob().id}?section=${section}`;
  await launch(server, { user: server.data.addUser('owner'), link });
}

async function openPaymentSheet() {
  await openJob('payments');
  await press('Add payment');
}

/** Android's Back, or VoiceOver's scrub, which both go to the top layer. */
function escape() {
  const top = within(layers().at(-1));
  if (Platform.OS === 'android') fireEvent(top.UNSAFE_getByType(Modal), 'requestClose');
  else fireEvent(top.getByRole('heading'), 'accessibilityEscape');
}

test('Back closes one layer at a time, and asks before it loses what was typed', async () => {
  await openPaymentSheet();
  fireEvent.changeText(screen.getByLabelText('Amount'), '20');
  escape();
  expect(layers()).toHaveLength(2);
  // No view controller is presented on iOS, so none can be left behind when both layers close at once.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
  escape();
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('20');

  escape();
  await press('Discard');
  await waitFor(() => expect(layers()).toHaveLength(0));
});

test('a toast shows over an open sheet, is spoken, and outlasts the sheet', async () => {
  await openPaymentSheet();
  act(() => showFailure(new Error('The disk is full.')));
  expect(within(layers()[0]).getByText('The disk is full.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toContain('The disk is full.');

  await press('Close');
  expect(layers()).toHaveLength(0);
  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
});

test('a sheet puts away the keyboard of the screen behind, and rises above its own', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openPaymentSheet();
  expect(dismiss).toHaveBeenCalled();

  const room = await raiseKeyboard(layers()[0].findByType(KeyboardAvoidingView), 336);
  expect(room).toHaveStyle({ paddingBottom: 336 });
});

test('a tap beside a sheet closes it', async () => {
  await openPaymentSheet();
  const [scrim] = layers()[0].findAll(({ props }) => props.onResponderRelease);
  expect(scrim.props.onStartShouldSetResponder()).toBe(true);
  fireEvent(scrim, 'responderRelease', { preventDefault() {} });
  expect(layers()).toHaveLength(0);
});

testOn('ios')('a date picker that is closed without Done changes nothing', async () => {
  await openPaymentSheet();
  const shown = () => screen.getByRole('button', { name: 'Date' }).props.accessibilityValue.text;
  const before = shown();
  await press('Date');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date('2020-02-03T12:00Z'));
  escape();
  expect(layers()).toHaveLength(1);
  expect(before).toMatch(/\d/);
  expect(shown()).toBe(before);
});

test("a job's record is fetched, and its sheet makes way for the share sheet", async () => {
  shareAsync.mockReturnValue(new Promise(() => undefined));
  await openJob('notes');
  await press('Download job record');
  await press('Download');
  await waitFor(() => expect(layers()).toHaveLength(0));
  expect(new File(shareAsync.mock.lastCall[0])).toMatchObject({ name: 'record.zip', exists: true });
});

testOn('android')('Back asks before it leaves a form with changes, and then goes to the tabs', async () => {
  const server = memoryServer();
  await launch(server, { user: server.data.addUser('owner'), link: 'jobs' });
  fireEvent.press((await screen.findAllByRole('button', { name: 'New job' }))[0]);
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Nora');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await press('Discard');
  expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Customer name')).toBeNull();
});
