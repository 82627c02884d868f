import { NOTIFICATION_REFS } from '@ograda/shared/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { KINDS } from '../src/features/notifications/kinds';
import { act, aMembership, fireEvent, openApp, screen, settle, USER } from './support/app';

const NOTICE = {
  id: 'notice-1',
  kind: 'plate_state',
  refId: 'plate-1',
  associationId: 'copou',
  title: 'A plate is not working',
  text: 'Please tell the administrator.',
};

const setPermission = (permission) =>
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

beforeEach(() => setPermission({ granted: true }));

test('every kind of notification leads somewhere', () => {
  expect(Object.keys(KINDS).sort()).toEqual(Object.keys(NOTIFICATION_REFS).sort());
});

test("once allowed, what the push channel brings is shown as the phone's own", async () => {
  setPermission({ granted: false, canAskAgain: true });
  const pushChannel = { register: jest.fn(async () => {}), onMessage: jest.fn(() => () => {}) };
  await openApp('/settings', { services: { pushChannel } });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    setPermission({ granted: true });
  });
  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await settle();
  expect(channelsAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
  expect(pushChannel.register).toHaveBeenCalledTimes(1);

  const [deliver] = pushChannel.onMessage.mock.lastCall;
  await act(async () => deliver(NOTICE));
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: NOTICE.title, body: NOTICE.text, data: { refId: 'plate-1' } } }],
  ]);
});

test('denied notifications put a banner in Settings', async () => {
  setPermission({ granted: false, canAskAgain: false });
  await openApp('/settings');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('the tap that starts the app opens the item in its own association', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: NOTICE } } },
  });
  const copou = aMembership({ id: 'second', association: { id: 'copou', name: 'Copou Park' } });
  const app = await openApp('/', { memberships: [aMembership(), copou] });

  expect(app.pathname()).toBe('/parking');
  expect(app.requests.map(({ route }) => route)).toEqual(
    expect.arrayContaining(['POST /notifications/notice-1/read', 'GET /associations/copou']),
  );
});

test.each(['/notifications', '/admin/history'])(
  "%s takes the account's language back from another device",
  async (path) => {
    const { requests } = await openApp(path, {
      memberships: [aMembership({ role: 'admin' })],
      answers: {
        'GET /me': jest.fn(() => USER).mockReturnValueOnce({ ...USER, locale: 'de' }),
        'PATCH /me': USER,
      },
    });
    const changes = requests.filter(({ route }) => route === 'PATCH /me');
    expect(changes).toMatchObject([{ body: { locale: 'en' } }]);
  },
);
