import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { memoryServer } from '../standIns/memoryServer';
import { handlers as notes } from '../standIns/memoryServer/notes';
import { handlers as plan } from '../standIns/memoryServer/plan';
import { panAround, layOut, perform, plainCallsOf, restAndMove, stroke, transformOf } from './fingers';
import { launch } from './launch';
import { press } from './phone';

// The real libraries run here. Stand-ins only measure views and report touches, as the system would.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  measure: jest.fn(),
  setGestureState: jest.fn(),
}));
jest.unmock('@shopify/flash-list');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 832, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(100),
  };
});

const settlesAt = (element, transform) =>
  waitFor(() => {
    const close = Object.entries(transform).map(([name, value]) => [name, expect.closeTo(value, 0)]);
    expect(transformOf(element)).toMatchObject(Object.fromEntries(close));
  });

describe('a row', () => {
  test('opens as far as its shortcuts and shuts again, and a shortcut acts on its own job', async () => {
    const server = memoryServer();
    const [first, second] = [server.data.addJob(), server.data.addJob()];
    await launch(server, { user: server.data.addUser('owner'), link: 'jobs' });
    const row = await screen.findByRole('button', { name: /Job #2/ });
    await layOut(row, { width: 390, height: 80 });

    function swipe(translationX) {
      // The row's left edge twice, and then where its two shortcuts begin.
      for (const pageX of [0, 0, 230]) measure.mockReturnValueOnce({ pageX });
      return stroke(panAround(row), { translationX });
    }
    await swipe(-120);
    await settlesAt(row, { translateX: -160 });
    await swipe(120);
    await settlesAt(row, { translateX: 0 });
    await swipe(-300);
    await settlesAt(row, { translateX: -160 });

    const shortcut = screen
      .getAllByText('Cancel job', { includeHiddenElements: true })
      .find((each) => panAround(each) === panAround(row));
    await act(async () => fireEvent.press(shortcut));
    await press('Cancel job');
    await waitFor(() => expect([first.status, second.status]).toEqual(['booked', 'cancelled']));
    await settlesAt(row, { translateX: 0 });
  });
});

describe('the photo viewer', () => {
  const ROOM = { width: 400, height: 600 };
  const MIDDLE = { focalX: 200, focalY: 300 };
  const pinch = (scale, at = MIDDLE) => stroke(getByGestureTestId('pinch'), { scale }, at);

  /** The viewer ignores other fingers until a zoom has come to rest. */
  async function whenFree(name) {
    await waitFor(() => expect(getByGestureTestId(name).config.enabled).toBe(true));
    return getByGestureTestId(name);
  }
  const pan = async (event) => stroke(await whenFree('pan'), event);
  const doubleTap = async (point) => perform(await whenFree('doubleTap'), [point, point, point]);

  async function openPhotos() {
    const server = memoryServer();
    const actor = server.data.addUser('owner');
    const job = server.data.addJob();
    const [, sofa] = ['Table', 'Sofa'].map((caption) =>
      notes.uploadMedia({ data: server.data, actor, params: job, body: { caption }, file: 'a.jpg' }),
    );
    await launch(server, { user: actor, link: `media/${job.id}/${sofa.id}` });
    await layOut(await screen.findByRole('button', { name: 'Next' }), ROOM);
    await layOut(screen.getByTestId('root'), ROOM);
    for (const caption of ['Sofa', 'Table'])
      await layOut(screen.getByLabelText(caption), { width: 400, height: 300 });
    await settlesAt(screen.getByTestId('child-1'), { translateX: 416 });
    return screen.getByLabelText('Sofa');
  }

  test('a pinch zooms about the fingers and within limits, and a pan stops at the edge of the photo', async () => {
    const photo = await openPhotos();
    await pinch(3, { focalX: 300, focalY: 300 });
    await settlesAt(photo, { scale: 3, translateX: -200, translateY: 0 });
    await pan({ translationX: 700, translationY: -900 });
    await settlesAt(photo, { scale: 3, translateX: 400, translateY: -150 });

    await pinch(10);
    await settlesAt(photo, { scale: 6 });
    await pinch(0.01);
    await settlesAt(photo, { scale: 1, translateX: 0, translateY: 0 });
    expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  });

  test('a double tap zooms in on its point, and another zooms out', async () => {
    const photo = await openPhotos();
    await doubleTap({ x: 100, y: 300 });
    await settlesAt(photo, { scale: 6, translateX: 500, translateY: 0 });
    await doubleTap({ x: 100, y: 300 });
    await settlesAt(photo, { scale: 1, translateX: 0, translateY: 0 });
  });

  test('a swipe moves a zoomed photo, and past its edge turns to the next', async () => {
    const photo = await openPhotos();
    await pinch(3);
    await pan({ translationX: -300 });
    await settlesAt(photo, { translateX: -300 });
    expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();

    await pan({ translationX: -400 });
    await screen.findByRole('heading', { name: '2 of 2' });
    await settlesAt(screen.getByLabelText('Table'), { scale: 1, translateX: 0 });
    await pan({ translationX: 300 });
    await screen.findByRole('heading', { name: '1 of 2' });
    await settlesAt(photo, { scale: 1 });
  });
});

describe('the calendar', () => {
  const BLOCK = { name: /^Job #1,/ };
  /** The days' heads take the top 100, and each row 100: Unassigned, Truck 1, Truck 2. A row's name keeps the date. */
  const ON_TRUCK = { 1: { x: 60, y: 250 }, 2: { x: 60, y: 350 } };
  const rowOf = (name) => within(screen.getByLabelText(name));

  async function openWeek(role = 'dispatcher', size = 'tablet') {
    const server = memoryServer();
    const { data } = server;
    const trucks = [1, 2].map((n) =>
      data.add('trucks', { name: `Truck ${n}`, capacityCuFt: null, active: true }),
    );
    const [job, other] = [data.addJob(), data.addJob()];
    plan.createAssignment({ data, body: { jobDayId: other.days[0].id, truckId: trucks[1].id } });
    const user = data.addUser('dispatcher', role === 'viewer' ? { permissions: ['jobs.viewAll'] } : {});
    const { unmount } = await launch(server, { user, link: 'calendar', size });
    await screen.findByRole('button', BLOCK);
    const [frame] = screen.UNSAFE_getByProps({ touchAction: 'pan-y' }).findAllByType('View');
    await layOut(frame, { width: 832, height: 700 });
    return { job, trucks, server, unmount };
  }

  const lifts = (restMs) =>
    restAndMove(getByGestureTestId('block-drag'), screen.getByRole('button', BLOCK), restMs);

  async function dragTo(point, state = State.END) {
    expect(lifts(300)).toBe(true);
    const path = [State.BEGAN, State.ACTIVE, State.ACTIVE, state].map((each) => ({ ...point, state: each }));
    await perform(getByGestureTestId('block-drag'), path);
  }

  test('a block is dragged to a free truck, and to a busy one only after a question', async () => {
    const { job, trucks } = await openWeek();
    await dragTo(ON_TRUCK[1]);
    await rowOf('Truck 1').findByRole('button', BLOCK);
    expect(job.assignments).toMatchObject([{ truckId: trucks[0].id }]);

    await dragTo(ON_TRUCK[2]);
    expect(await screen.findByText(/Busy: job #2/)).toBeOnTheScreen();
    await press('Cancel');
    expect(job.assignments).toMatchObject([{ truckId: trucks[0].id }]);

    await dragTo(ON_TRUCK[2]);
    await press('Move anyway');
    await rowOf('Truck 2').findByRole('button', BLOCK);
  });

  test('a drag that the system takes away, or that ends over the heads, moves nothing', async () => {
    const { server } = await openWeek();
    await dragTo(ON_TRUCK[2], State.CANCELLED);
    await dragTo({ x: 400, y: 50 });
    await dragTo(ON_TRUCK[1]);
    await rowOf('Truck 1').findByRole('button', BLOCK);
    expect(server.requests.filter(({ name }) => name === 'moveBlock')).toHaveLength(1);
  });

  test('a block is not lifted by a finger that scrolls, on a phone, or without the right', async () => {
    for (const [role, size, restMs] of [
      ['dispatcher', 'tablet', 50],
      ['dispatcher', 'phone', 300],
      ['viewer', 'tablet', 300],
    ]) {
      const { unmount } = await openWeek(role, size);
      expect([role, size, lifts(restMs)]).toEqual([role, size, false]);
      unmount();
    }
  });

  test('its gestures call nothing that the UI thread lacks', async () => {
    await openWeek();
    const callbacks = ['block-drag', 'week-swipe']
      .flatMap((name) => Object.entries(getByGestureTestId(name).handlers))
      .filter(([name]) => name.startsWith('on'));
    expect(callbacks).not.toHaveLength(0);
    expect(callbacks.flatMap(([, worklet]) => plainCallsOf(worklet))).toEqual([]);
  });
});
