import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { forgetFile, handOverFile, previewPdf } from '../src/lib/device-files';
import { aMembership, fireEvent, openApp, pageOf, refusal, screen, settle } from './support/app';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('../src/lib/device-files', () => ({
  ...jest.requireActual('../src/lib/device-files'),
  forgetFile: jest.fn(),
  handOverFile: jest.fn(),
  previewPdf: jest.fn(),
}));

const PROOFS = '/memberships/membership-1/documents';
const LEASE = new Uint8Array([37, 80, 68, 70]);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openSentProof(contentType) {
  const proof = {
    id: 'document-1',
    type: 'tenancy',
    status: 'pending',
    filePath: '/documents/document-1/file',
    contentType,
    createdAt: '2026-01-05T10:00:00.000Z',
  };
  await openApp('/documents', {
    memberships: [aMembership({ status: 'pending', home: { documentStatus: 'pending' } })],
    answers: { [`GET ${PROOFS}`]: pageOf(proof), [`GET ${proof.filePath}`]: LEASE.buffer },
  });
  await press(/Proof of tenancy/);
}

test('with the camera denied a PDF is sent: kept through a failure, then deleted from the phone', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'cache/lease.pdf', name: 'lease.pdf', mimeType: 'application/pdf', size: 900 }],
  });
  const outcomes = [refusal(503, 'unavailable'), { id: 'document-1' }];
  const standing = () => ({ documentStatus: outcomes.length > 0 ? null : 'pending' });
  await openApp('/documents', {
    answers: {
      'GET /me/memberships': () => pageOf(aMembership({ status: 'pending', home: standing() })),
      [`GET ${PROOFS}`]: pageOf(),
      [`POST ${PROOFS}`]: () => outcomes.shift(),
    },
  });

  await press('Take photo');
  expect(screen.getByText(/Choose a photo from your library instead/)).toBeOnTheScreen();
  await press('PDF file');
  await press('Send proof');
  expect(screen.getByText('lease.pdf')).toBeOnTheScreen();
  expect(forgetFile).not.toHaveBeenCalled();

  await press('Send proof');
  expect(screen.getByText('Your proof is with the administrator')).toBeOnTheScreen();
  expect(forgetFile.mock.calls).toEqual([['cache/lease.pdf']]);
});

test('a photo is fetched with the session, and never cached', async () => {
  await openSentProof('image/jpeg');
  expect(screen.getByLabelText('Proof of tenancy').props).toMatchObject({
    cachePolicy: 'none',
    source: { headers: { Authorization: 'Bearer session-token' } },
  });
});

test('a PDF opens in a preview, and is handed to no other app', async () => {
  await openSentProof('application/pdf');
  await press('Open the PDF');

  expect(previewPdf).toHaveBeenCalledWith(LEASE);
  expect(handOverFile).not.toHaveBeenCalled();
});

test('a proof that was previewed or picked when the app was killed is gone at the next start', async () => {
  const proofs = [
    'shared/Ograda.pdf',
    'DocumentPicker/a.pdf',
    'ImagePicker/a.heic',
    'ImageManipulator/a.jpg',
  ];
  const paths = [...proofs, 'fonts/Manrope.ttf'];
  for (const path of paths) new File(Paths.cache, path).create({ intermediates: true });

  await openApp('/privacy');
  expect(paths.filter((path) => new File(Paths.cache, path).exists)).toEqual(['fonts/Manrope.ttf']);
});
