import { fireEvent, screen } from '@testing-library/react-native';
import { shiftPlan } from '@walkboard/domain/plan/moves';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { pickDateTime } from './pickDateTime';

function crewedMove() {
  const server = memoryServer();
  const crew = [server.data.addUser('helper')];
  return { server, crew, user: server.data.addUser('dispatcher'), job: server.data.addJob({ crew }) };
}

test("an end picked on the phone's wheel before the start means the next morning, for the crew too", async () => {
  const { server, user, job } = crewedMove();
  await launch(server, { user, link: `jobs/${job.id}/day?dayId=${job.days[0].id}` });
  await pickDateTime('End', '2027-01-01T06:00Z');
  expect(await screen.findByText(/ends the next day/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('tab', { name: 'Today' });
  expect(job.days[0]).toMatchObject({ startTime: '09:00', endTime: '06:00', end: job.assignments[0].end });
});

test("a date picked on the phone's calendar shows its clash before anything is saved", async () => {
  const { server, crew, user, job } = crewedMove();
  const other = server.data.addJob({ crew });
  const { date } = Object.assign(other, shiftPlan(other, 3, server.data.company.timezone)).days[0];
  await launch(server, { user, link: `jobs/${job.id}/reschedule` });
  await pickDateTime('New date', `${date}T12:00Z`);
  expect(await screen.findByText('Busy: job #2, 9:00 AM–1:00 PM')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  const anyway = await screen.findByRole('button', { name: 'Move anyway' });
  expect(job.days[0].date).not.toBe(date);
  fireEvent.press(anyway);
  await screen.findByRole('tab', { name: 'Today' });
  expect(job.days[0].date).toBe(date);
});
