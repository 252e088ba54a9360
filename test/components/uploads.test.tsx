import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { httpTransport } from '@/api/httpTransport';
import { saveCopy } from '@/device/download';
import { queuedFile, queuedFiles } from '@/device/queuedFiles';
import { memoryDevice } from '../../dev/memoryDevice';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { setAppState } from './phone';
import { addFiles, cachedFile } from './picker';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const transport = httpTransport('https://walkboard.test');
// The library's own stand-in for its native half, which jest-expo loads in the same way.
const { FileSystemUploadTask } = jest.requireActual(
  require.resolve('expo-file-system/package.json').replace('package.json', 'mocks/FileSystem'),
);
const nativeUpload = jest.spyOn(FileSystemUploadTask.prototype, 'start');
const nativeCancel = jest.spyOn(FileSystemUploadTask.prototype, 'cancel');

afterEach(() => jest.useRealTimers());

/** Files go through the app's real transport as far as the native task, which hands them to the server. */
function withRealUploads(server, jobId) {
  const inMemory = server.transport;
  const received = [];
  server.transport = (request) => (request.file ? transport(request) : inMemory(request));
  nativeUpload.mockImplementation(async (url, file, options) => {
    const content = file.textSync();
    const input = { params: { id: jobId }, body: options.parameters };
    const { status, text } = await inMemory({
      name: 'uploadMedia',
      input,
      headers: options.headers,
      file: file.name,
    });
    received.push({ url, uri: file.uri, content, ...options });
    return { status, body: text };
  });
  return received;
}

test('a photo is queued, the documents folder moves, the app restarts: it uploads', async () => {
  const server = memoryServer();
  const user = server.data.addUser('helper');
  const job = server.data.addJob({ crew: [user] });
  const received = withRealUploads(server, job.id);
  const start = { user, link: `my-jobs/${job.id}`, device: { ...memoryDevice(), queuedFiles } };
  const { setOnline, unmount } = await launch(server, start);
  await screen.findByRole('button', { name: 'Photos' });
  await setOnline(false);
  const photo = { type: 'image', uri: cachedFile('sofa.jpg', 'a sofa'), width: 800, height: 600 };
  await addFiles('Photos', 'Take photo', [photo]);
  await screen.findByText('1 pending');
  unmount();
  expect(new File(photo.uri).exists).toBe(false);

  const moved = 'file:///after-the-update/documents';
  new Directory(moved).create({ intermediates: true });
  for (const entry of Paths.document.list()) await entry.move(new Directory(moved));
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(moved));

  server.reachable = true;
  await launch(server, start);
  await waitFor(() => expect(server.data.media).toMatchObject([{ jobId: job.id, uploaderId: user.id }]));
  expect(received).toMatchObject([
    {
      url: `https://walkboard.test/jobs/${job.id}/media`,
      uri: `${moved}/outbox/${server.data.media[0].id}.jpg`,
      content: 'a sofa',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
    },
  ]);
  await waitFor(() => expect(new Directory(moved, 'outbox').list()).toEqual([]));
});

test('the share sheet gets a copy of an unsent file, which outlasts discarding it', async () => {
  queuedFile('dent.jpg').write('a dent');
  await saveCopy(await queuedFiles.uriOf('dent.jpg'), 'job-1-dent');
  await queuedFiles.discard('dent.jpg');
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, shared.textSync()]).toEqual(['job-1-dent.jpg', 'a dent']);
});

describe('an upload that makes no progress', () => {
  function stall(signal) {
    jest.useFakeTimers();
    queuedFile('video.mp4').write('a long video');
    nativeUpload.mockImplementation(
      () => new Promise((_, reject) => nativeCancel.mockImplementation(reject)),
    );
    const request = {
      name: 'uploadMedia',
      input: { params: { id: '1' } },
      headers: {},
      file: 'video.mp4',
      signal,
    };
    return transport(request).catch((error) => error.name);
  }

  test('stops when it is discarded', async () => {
    const discard = new AbortController();
    const outcome = stall(discard.signal);
    discard.abort();
    expect(await outcome).toBe('AbortError');
  });

  test('goes on while the app sleeps, and is given up after two silent minutes in front', async () => {
    const outcome = stall();
    await setAppState('background');
    jest.advanceTimersByTime(600_000);
    await setAppState('active');
    jest.advanceTimersByTime(119_000);
    expect(nativeCancel).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);
    expect(await outcome).toBe('AbortError');
  });
});

test('fields go as text, accents included, and a refusal comes back as an answer', async () => {
  queuedFile('signature.png').write('ink');
  nativeUpload.mockResolvedValue({ status: 409, body: '{"code":"job_closed"}' });
  const input = { params: { id: '1' }, body: { signerName: 'José Muñoz', totalCents: 1999, noteId: null } };
  const answer = await transport({ name: 'signContract', input, headers: {}, file: 'signature.png' });
  expect(nativeUpload.mock.lastCall[2].parameters).toEqual({ signerName: 'José Muñoz', totalCents: '1999' });
  expect(answer).toEqual({ status: 409, text: '{"code":"job_closed"}' });
});
