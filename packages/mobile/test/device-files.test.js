import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { api } from '../src/lib/api';
import { previewPdf } from '../src/lib/device-files';
import { html } from '../src/lib/html';
import { chooseFile, choosePhotos } from '../src/lib/pickers';
import { shareApiFile, shareAsPdf } from '../src/lib/share';

const mockDisk = new Map();

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  function File(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return {
      uri,
      exists: mockDisk.has(uri),
      size: mockDisk.get(uri)?.length,
      create: () => mockDisk.set(uri, []),
      write: (bytes) => mockDisk.set(uri, bytes),
      bytes: async () => mockDisk.get(uri),
      delete: () => mockDisk.delete(uri),
    };
  }
  return { File, Directory: File, Paths: { cache: 'cache' } };
});

function putOnDisk(uri, size) {
  mockDisk.set(uri, new Uint8Array(size));
  return { uri };
}

beforeEach(() => mockDisk.clear());

test('a detailed HEIC portrait becomes one JPEG under 600 kB', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [putOnDisk('a.heic', 3e6)] });
  const picture = ({ height }) => ({
    resize: picture,
    renderAsync: async () => ({
      width: height * 0.75,
      height,
      release() {},
      saveAsync: async ({ format }) => putOnDisk(`${height}.${format}`, height * 350),
    }),
  });
  ImageManipulator.manipulate.mockReturnValue(picture({ height: 4032 }));

  expect(await choosePhotos({ from: 'library' })).toEqual([
    { uri: '1600.jpeg', name: 'photo.jpg', type: 'image/jpeg', size: 560_000 },
  ]);
  expect([...mockDisk.keys()]).toEqual(['1600.jpeg']);
});

test('a denied camera says so, and a cancelled picker gives nothing', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(choosePhotos({ from: 'camera' })).rejects.toMatchObject({ code: 'camera_denied' });

  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await choosePhotos({ from: 'library' })).toEqual([]);
});

test('a file over 10 MB is refused before it is sent, and its copy is deleted', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...putOnDisk('deed.pdf', 1), size: 11e6 }] });
  await expect(chooseFile()).rejects.toMatchObject({ code: 'too_large' });
  expect(mockDisk.size).toBe(0);
});

test('a page is shared as an A4 PDF under a safe name, with its text kept as text', async () => {
  printToFileAsync.mockResolvedValue(putOnDisk('printed.pdf', 10));
  await shareAsPdf(html`<h1>${'<Tei> & Co'}</h1>`, { name: 'A\u00ADfiș A/B.pdf' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<h1>&lt;Tei&gt; &amp; Co</h1>',
    width: 595,
    height: 842,
  });
  expect(shareAsync.mock.lastCall).toMatchObject([
    'cache/shared/Afiș-A-B.pdf',
    { mimeType: 'application/pdf' },
  ]);
});

test('an API file reaches the share sheet byte for byte', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  api.defaults.adapter = async (config) => ({ config, status: 200, data: bytes.buffer });

  await shareApiFile('/payments.csv', { name: 'Plăți.csv', type: 'text/csv' });
  expect(mockDisk.get(shareAsync.mock.lastCall[0])).toEqual(bytes);
});

test('a previewed PDF is on the phone until its preview is closed, which is no failure', async () => {
  const bytes = new Uint8Array([37, 80, 68, 70]);
  let close;
  if (Platform.OS === 'android') {
    await previewPdf(bytes);
    close = () => AppState.addEventListener.mock.lastCall[1]('active');
  } else {
    let dismiss;
    printAsync.mockReturnValueOnce(new Promise((resolve, reject) => (dismiss = reject)));
    const preview = previewPdf(bytes);
    close = () => Promise.all([preview, dismiss({ code: 'ERR_PRINT_INCOMPLETE' })]);
  }

  expect(mockDisk.get(printAsync.mock.lastCall[0].uri)).toBe(bytes);
  await close();
  expect(mockDisk.size).toBe(0);
});
