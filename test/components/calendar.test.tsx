import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';

const BLOCK = { name: /^Job #1, Carla Customer/ };

test('on a phone, a long press moves a block and a swipe turns the week', async () => {
  const server = memoryServer();
  const job = server.data.addJob();
  const truck = server.data.add('trucks', { name: 'Truck 1', capacityCuFt: null, active: true });
  await launch(server, { user: server.data.addUser('dispatcher'), link: 'calendar' });

  fireEvent(await screen.findByRole('button', BLOCK), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Truck: Unassigned' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Truck 1/ }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Move' }).at(-1));
  await waitFor(() => expect(screen.queryByText('Move job #1')).toBeNull());
  expect(job.assignments).toMatchObject([{ truckId: truck.id }]);

  const swipe = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END, translationX: -120 }];
  await act(async () => fireGestureHandler(getByGestureTestId('week-swipe'), swipe));
  await waitFor(() => expect(screen.queryByRole('button', BLOCK)).toBeNull());
});
