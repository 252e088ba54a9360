import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Picker from 'expo-image-picker';
import { confirm } from '@/components/Dialog';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press } from './phone';
import { addFiles, chooseSource } from './picker';

const mockResize = jest.fn();

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const upright = {
    width: 3000,
    height: 4000,
    release() {},
    saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
  };
  const context = { resize: (size) => mockResize(size), renderAsync: async () => upright, release() {} };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: function (uri) {
    this.size = uri.includes('long') ? 250 * 1024 * 1024 : 1000;
  },
}));

const PHOTO = { type: 'image', uri: 'file:///cache/whole.jpg', width: 4000, height: 3000 };

async function openCrewJob(section = 'overview') {
  const server = memoryServer();
  const user = server.data.addUser('helper');
  const link = `my-jobs/${server.data.addJob({ crew: [user] }).id}?section=${section}`;
  return { server, link, ...(await launch(server, { user, link })) };
}

test('a denied camera is explained, with a way to Settings', async () => {
  await openCrewJob();
  Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await chooseSource('Photos', 'Take photo');
  expect(await screen.findByText('Walkboard cannot use the camera')).toBeOnTheScreen();
  await press('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('storage that an older Android refuses as the camera opens is explained too', async () => {
  await openCrewJob();
  const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  Picker.launchCameraAsync.mockRejectedValueOnce(refusal);
  await chooseSource('Photos', 'Take photo');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('of two files from the library, the long video is refused with its size and the photo goes, resized', async () => {
  const { server } = await openCrewJob();
  const exif = { DateTimeOriginal: '2025:03:01 09:30:00', OffsetTimeOriginal: '-05:00' };
  const video = { type: 'video', uri: 'file:///cache/long.mp4', fileSize: null };
  await addFiles('Photos', 'Choose from library', [video, { ...PHOTO, exif }]);

  expect(await screen.findByText(/This video is 250 MB, and the limit is 200 MB/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.data.media).toMatchObject([{ type: 'photo', capturedAt: '2025-03-01T14:30:00.000Z' }]),
  );
  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
});

test('the question about a recording that is too long waits for one of its buttons', async () => {
  await openCrewJob();
  await addFiles('Photos', 'Record video', [{ type: 'video', uri: 'file:///cache/long.mp4' }]);
  fireEvent(await screen.findByText(/This video is 250 MB/), 'accessibilityEscape');
  expect(await confirm({ title: 'Another question', confirmLabel: 'Yes' })).toBe(false);
  await press('Discard');
  expect(screen.queryByText(/This video is 250 MB/)).toBeNull();
});

test('a draft and its photo outlast a restart, and then go as one note', async () => {
  const { server, link, device, unmount } = await openCrewJob('notes');
  fireEvent.changeText(await screen.findByLabelText('Crew note'), 'Scratch on the door');
  await addFiles('Attach photos or videos', 'Take photo', [PHOTO]);
  await screen.findByRole('button', { name: 'Attachment 1: Photo' });

  unmount();
  await launch(server, { device, link });
  await screen.findByDisplayValue('Scratch on the door');
  await press('Add crew note');
  await waitFor(() => expect(server.data.media).toHaveLength(1));
  expect(server.data.notes).toMatchObject([{ id: server.data.media[0].noteId, text: 'Scratch on the door' }]);
  await waitFor(() => expect(device.files.size).toBe(0));
});
