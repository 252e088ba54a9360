import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press } from './phone';

async function pick(name, instant) {
  await press(name);
  if (Platform.OS === 'android')
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(instant)));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(instant));
  await press('Done');
}

test("a window from the phone's own pickers is stored on the company's clock", async () => {
  const server = memoryServer();
  await launch(server, { user: server.data.addUser('dispatcher'), link: 'job-form' });
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Ida Marsh');
  await pick('Date', '2031-07-10T12:00Z');
  await pick('Arrives from', '2031-01-01T09:00Z');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Job #1' })).toBeOnTheScreen();
  expect(server.data.jobs).toMatchObject([
    { arrivalStart: '2031-07-10T13:00:00.000Z', addresses: [], customer: { name: 'Ida Marsh' } },
  ]);
});

test("an address opens in the phone's maps app", async () => {
  const server = memoryServer();
  const job = server.data.addJob();
  const place = { line: 'Elm & Oak #2', lat: 40.5, lng: -74, floor: null, access: null, accessNote: null };
  job.addresses.push(server.data.add('addresses', { jobId: job.id, kind: 'origin', ...place }));
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch(server, { user: server.data.addUser('dispatcher'), link: `jobs/${job.id}` });
  await press('Open in maps: Elm & Oak #2');
  await act(async () => undefined);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Elm%20%26%20Oak%20%232&ll=40.5,-74',
      android: 'geo:40.5,-74?q=40.5,-74(Elm%20%26%20Oak%20%232)',
    }),
  );
});
