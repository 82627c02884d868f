import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { queryClient } from '../src/lib/query-client';
import { act, aMembership, fireEvent, openApp, refusal, screen, settle } from './support/app';

const mockAskForCamera = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [null, mockAskForCamera],
  };
});
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'printed' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function File(...parts) {
    const uri = parts.map((part) => part?.uri ?? part).join('/');
    return {
      uri,
      base64: async () => 'Rm9udA==',
      bytes() {},
      create() {},
      write() {},
      delete() {},
    };
  }
  return { File, Directory: File, Paths: { cache: 'cache' } };
});

const INVITE = { code: 'K7MQ3X', joinUrl: 'https://ograda.test/join/K7MQ3X' };

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

/** The camera reports each of these before the screen has been drawn again. */
async function show(...texts) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  act(() => texts.forEach((data) => onBarcodeScanned({ type: 'qr', data })));
  await settle();
}

describe('the scanner', () => {
  test('passes over a foreign QR code, and joins once however often it sees the poster', async () => {
    mockAskForCamera.mockResolvedValue({ granted: true });
    const joined = aMembership({ status: 'pending' });
    const app = await openApp('/join', { answers: { 'POST /memberships': joined } });
    expect(mockAskForCamera).not.toHaveBeenCalled();

    await press(/Scan the QR code/);
    await show('https://example.com/menu');
    expect(screen.getByText(/not an Ograda code/)).toBeOnTheScreen();
    await show(INVITE.joinUrl, INVITE.joinUrl, INVITE.joinUrl);

    const joins = app.requests.filter(({ route }) => route === 'POST /memberships');
    expect(joins).toMatchObject([{ body: { code: 'K7MQ3X' } }]);
    expect(app.pathname()).toBe('/documents');
  });

  test('closes on an old poster, and says that its code is not valid', async () => {
    mockAskForCamera.mockResolvedValue({ granted: true });
    await openApp('/join', { answers: { 'POST /memberships': refusal(400, 'code_not_valid') } });
    await press(/Scan the QR code/);
    await show(INVITE.joinUrl);

    expect(screen.queryByTestId('camera')).toBeNull();
    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  });

  test('offers typing and the phone’s settings when the camera is denied', async () => {
    mockAskForCamera.mockResolvedValue({ granted: false });
    await openApp('/join');
    await press(/Scan the QR code/);

    expect(screen.queryByTestId('camera')).toBeNull();
    expect(screen.getByText(/Type the code from the poster/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});

test('a link seen before names its association at once, until its code is found revoked', async () => {
  const silence = () => new Promise(() => {});
  for (const [answer, shown] of [
    [{ name: 'Castanilor 4', complexAddress: 'Cluj' }, 'Castanilor 4'],
    [silence, 'Castanilor 4'],
    [refusal(400, 'code_not_valid'), 'Code not valid'],
    [silence, 'Code not valid'],
  ]) {
    const app = await openApp('/join/K7MQ3X', { answers: { 'GET /invite-codes/K7MQ3X': answer } });
    expect(screen.getByText(/Castanilor 4|Code not valid/)).toHaveTextContent(shown);
    await settle(2000);
    app.unmount();
    queryClient.clear();
  }
});

test('the poster and the link open in the share sheet, the poster needing no other file', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('/admin/invite', {
    memberships: [aMembership({ role: 'admin' })],
    answers: { 'GET /associations/association-1/invite-code': INVITE },
  });

  await press('Export A4 poster');
  const [{ html, ...sheet }] = printToFileAsync.mock.lastCall;
  expect(sheet).toEqual({ width: 595, height: 842 });
  expect(html).toMatch(/Teilor Residence[^]*K7MQ3X/);
  expect(new Set(html.match(/url\(.*?\)|src=|href=/g))).toEqual(
    new Set(['url(data:font/ttf;base64,Rm9udA==)']),
  );
  expect(shareAsync.mock.lastCall).toMatchObject([
    'cache/shared/Ograda-K7MQ3X.pdf',
    { mimeType: 'application/pdf' },
  ]);

  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(INVITE.joinUrl) });
});
