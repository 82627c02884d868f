import { signInAsync } from 'expo-apple-authentication';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { fireEvent, openApp, screen, settle, USER } from './support/app';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleButton',
  signInAsync: jest.fn(),
}));

const SESSION = { token: 'new-token', user: USER };

function askForCode() {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' Ioana@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findAllByLabelText('6-digit code');
}

test('a code that the phone fills in signs in, and the link that started the app opens', async () => {
  const app = await openApp('/settings', {
    user: null,
    answers: { 'POST /auth/code': null, 'POST /auth/verify': SESSION },
  });
  const [box] = await askForCode();
  fireEvent(box, 'change', { nativeEvent: { text: '481516' } });
  fireEvent.changeText(box, '481516');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(app.requests.filter(({ route }) => route === 'POST /auth/verify')).toMatchObject([
    { body: { email: 'ioana@example.com', code: '481516' } },
  ]);
  expect(JSON.parse(await getItemAsync('ograda.session'))).toEqual(SESSION);
});

test('digits typed faster than the focus moves still get a box each', async () => {
  await openApp('/', { user: null, answers: { 'POST /auth/code': null } });
  fireEvent.changeText((await askForCode())[0], '481');
  const boxes = screen.getAllByLabelText('6-digit code');
  expect(boxes.map(({ props }) => props.value)).toEqual(['4', '8', '1', '', '', '']);
});

test('a keychain that cannot be read leads to Sign in', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await openApp('/');
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test("Apple's token goes to the API with its nonce and the name", async () => {
    signInAsync.mockResolvedValue({
      identityToken: 'signed',
      authorizationCode: 'once',
      fullName: { givenName: 'Ioana', familyName: 'Pop' },
    });
    const app = await openApp('/', { user: null, answers: { 'POST /auth/apple': SESSION } });
    fireEvent.press(screen.getByTestId('apple-sign-in'));

    expect(await screen.findByText('Teilor Residence')).toBeOnTheScreen();
    const [{ nonce }] = signInAsync.mock.lastCall;
    expect(app.requests[0].body).toEqual({
      identityToken: 'signed',
      authorizationCode: 'once',
      name: 'Ioana Pop',
      nonce,
    });
  });

  test.each([
    ['ERR_REQUEST_CANCELED', 0],
    ['ERR_REQUEST_FAILED', 1],
  ])("Apple's %s shows %i messages", async (code, messages) => {
    signInAsync.mockRejectedValue({ code });
    await openApp('/', { user: null });
    fireEvent.press(screen.getByTestId('apple-sign-in'));
    await settle();
    expect(screen.queryAllByText(/Apple didn’t work/)).toHaveLength(messages);
  });
} else {
  test('Android is not offered Apple', async () => {
    await openApp('/', { user: null });
    expect(screen.queryByTestId('apple-sign-in')).toBeNull();
  });
}

test('the wait for a new code runs on while the user is away in their mail app', async () => {
  await openApp('/sign-in', { user: null, answers: { 'POST /auth/code': {} } });
  const address = screen.getByLabelText(/^E-mail/);
  fireEvent.changeText(address, 'ioana@example.com');
  fireEvent(address, 'submitEditing');
  await settle();
  expect(screen.getByText('New code in 30 s')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 60_000);
  await settle(1000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
