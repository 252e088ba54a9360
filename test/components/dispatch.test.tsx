import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fromWallClock } from '@walkboard/domain/time';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { pickDateTime } from './pickDateTime';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('a suggested crew leaves out whoever is busy, and is stored by Save', async () => {
  const server = memoryServer();
  const { data } = server;
  const [foreman, driver, helper] = ['foreman', 'driver', 'helper'].map((role) => data.addUser(role));
  const truck = data.add('trucks', { name: 'Truck 1', capacityCuFt: 1100, active: true });
  data.addJob({ crew: [helper] });
  const job = data.addJob({ moversCount: 3, volumeCuFt: 900 });
  await launch(server, { user: data.addUser('dispatcher'), link: `dispatch/${job.id}` });

  await screen.findByText('0 of 3 movers');
  await press('button', 'Suggest crew');
  expect(await screen.findByText('Not enough movers are free.')).toBeOnTheScreen();
  await press('button', 'Save');
  await waitFor(() =>
    expect(job.assignments).toMatchObject([{ truckId: truck.id, userIds: [foreman.id, driver.id] }]),
  );
});

test("a morning off is set with the phone's time picker, and its job is covered", async () => {
  const server = memoryServer();
  const { data } = server;
  const [away, spare] = [data.addUser('helper'), data.addUser('helper', { name: 'Sam Spare' })];
  const job = data.addJob({ crew: [away] });
  const { date } = job.days[0];
  await launch(server, { user: data.addUser('dispatcher'), link: `absence?userId=${away.id}&date=${date}` });

  fireEvent(await screen.findByLabelText('All day'), 'valueChange', false);
  await pickDateTime('End', `${date}T10:30Z`);
  await press('button', 'Save');
  await press('button', /^Replace on job #1/);
  await press('radio', /Sam Spare/);

  expect(await screen.findByText(/^All covered/)).toBeOnTheScreen();
  expect(data.absences).toMatchObject([{ end: fromWallClock(date, '10:30', data.company.timezone) }]);
  expect(job.assignments).toMatchObject([{ userIds: [spare.id] }]);
});
