import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import { choosePhotos } from '../src/lib/pickers';
import { endSession } from '../src/lib/session';
import SAVED from './fixtures/drafts-v1.json';
import { act, openApp, pageOf, refusal, screen, settle } from './support/app';
import { holdRequests } from './support/held-requests';
import { press, sendForm, TICKETS, ticketsPosted } from './support/tickets';

jest.mock('../src/lib/pickers', () => ({ choosePhotos: jest.fn() }));

function putFile(folder, path, content) {
  const file = new File(folder, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));

const draftKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => /draft/.test(key));

const documentFolder = jest.spyOn(Paths, 'document', 'get');
let containers = 0;

function enterNewContainer() {
  const folder = new Directory(Paths.cache, `container-${++containers}`);
  folder.create();
  documentFolder.mockReturnValue(folder);
}

/** Opens the app with an API that notes what each posted photo held, and answers `answer()`. */
async function openWithApi(url, answer = () => ({})) {
  const photos = [];
  function receive({ body }) {
    photos.push(...body.getAll('photos').map(({ uri }) => new File(uri).textSync()));
    return answer();
  }
  const answers = { [`GET ${TICKETS}`]: pageOf(), [`POST ${TICKETS}`]: receive };
  return { ...(await openApp(url, { answers })), photos };
}

async function openFormWithPhoto(answer) {
  const app = await openWithApi('/tickets/new?title=Light%20out&description=Dark.', answer);
  choosePhotos.mockResolvedValue([{ uri: putFile(Paths.cache, 'picked.jpg', 'the ramp').uri }]);
  await press('Choose photos');
  return app;
}

async function installSavedDrafts() {
  for (const [key, draft] of Object.entries(SAVED.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(draft));
  }
  for (const [path, content] of Object.entries(SAVED.documents)) {
    putFile(Paths.document, path, content);
  }
}

beforeEach(enterNewContainer);

test("a draft's photo outlives the cache, a restart and a move of the app's folder", async () => {
  const before = await openFormWithPhoto();
  act(() => onlineManager.setOnline(false));
  await sendForm();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
  before.unmount();
  // As a restart would, this empties what the app holds in memory.
  await endSession();

  const [copy] = filesIn(Paths.document);
  enterNewContainer();
  putFile(Paths.document, copy.uri.match(/drafts.+/)[0], copy.textSync());
  copy.delete();

  onlineManager.setOnline(true);
  const after = await openWithApi('/settings');
  expect(ticketsPosted(after)).toMatchObject([
    { title: 'Light out', description: 'Dark.', photos: [{ name: '1.jpg', type: 'image/jpeg' }] },
  ]);
  expect(after.photos).toEqual(['the ramp']);
  expect([await draftKeys(), filesIn(Paths.document)]).toEqual([[], []]);
});

test("drafts stored in format 1 are sent or shown, and another user's is left alone", async () => {
  await installSavedDrafts();
  const app = await openWithApi('/tickets');

  expect(ticketsPosted(app)).toMatchObject([
    {
      id: '5b0c1f0e-7d52-4a39-9c55-0d6f3c1a9e01',
      title: 'Bec ars la rampă',
      description: 'E întuneric de luni.\nȘi lângă lift.',
      lat: '47.1585',
      lng: '27.6014',
    },
  ]);
  expect(app.photos).toEqual(['the ramp', 'the lift']);
  expect(screen.getByRole('button', { name: /Ușă stricată/ })).toHaveTextContent(/60 photos/);
  expect(screen.queryByText('Zgomot noaptea')).toBeNull();
  expect(await draftKeys()).toEqual(Object.keys(SAVED.asyncStorage).slice(1));
});

test('a draft that has lost a photo is not sent without it, and says so', async () => {
  await installSavedDrafts();
  new File(Paths.document, Object.keys(SAVED.documents)[0]).delete();
  const app = await openWithApi('/tickets');

  expect(ticketsPosted(app)).toEqual([]);
  expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
});

test('a server error offers Retry, and the draft goes again by itself under the same id', async () => {
  const answer = jest.fn().mockReturnValueOnce(refusal(503, 'unavailable')).mockReturnValue({});
  const app = await openFormWithPhoto(answer);
  await sendForm();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  await settle(2000);
  const [first, ...later] = ticketsPosted(app);
  expect(later).toEqual([first]);
  expect(await draftKeys()).toEqual([]);
});

test('photos on a slow connection go out in one try, though the app thinks itself offline', async () => {
  await openFormWithPhoto();
  const uploads = holdRequests(({ method, url }) => method === 'post' && url === TICKETS);
  await sendForm();

  for (let step = 1; step <= 30; step += 1) {
    act(() => onlineManager.setOnline(step % 3 === 0));
    await settle(8000);
    act(() => uploads[0].onUploadProgress({ progress: step / 30 }));
  }
  uploads[0].answer({});
  await settle(3000);
  expect([uploads.length, await draftKeys()]).toEqual([1, []]);
});

test('a full phone keeps the form, and no half of a draft', async () => {
  const app = await openFormWithPhoto();
  await settle(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await sendForm();

  expect(screen.getByText(/couldn’t be saved on this device/)).toBeOnTheScreen();
  expect([await draftKeys(), filesIn(Paths.document)]).toEqual([[], []]);
  await sendForm();
  expect(app.photos).toEqual(['the ramp']);
});
