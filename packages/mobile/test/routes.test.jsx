import * as Sentry from '@sentry/react-native';
import { BackHandler, Platform } from 'react-native';
import { startCrashReports } from '../src/lib/crash-reports';
import { act, aMembership, openApp, screen, settle } from './support/app';
import { readFilesUnder } from './support/locale-files';
import { RECORDED_AT, RECORDED_IDS, recordedHousehold } from './support/recorded';

jest.mock('../src/lib/settings', () => ({
  ...jest.requireActual('../src/lib/settings'),
  SENTRY_DSN: 'https://key@sentry.test/1',
}));

const ROUTES = readFilesUnder('mobile/app', /(?<!_layout|not-found)\.jsx$/).map(
  ([file]) => `/${file}`.replace(/\/\(\w+\)|\/index|\.jsx/g, '') || '/',
);

const VISITS = [
  ...[...ROUTES, '/admin/lookup?number=B123ABC'].map((route) => [route, 'admin']),
  ...['/', '/tickets/[id]', '/payments/[id]', '/move-requests'].map((route) => [route, 'resident']),
];

const NOT_THE_SCREEN = /Page not found|Nothing here|Not allowed|This didn’t load/;

/** A browser shows text wherever it lies, but a phone only inside a <Text>. */
function looseTextIn(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseTextIn);
}

test.each(VISITS)('%s opens by its link with its data, for the %s', async (route, role) => {
  const log = jest.spyOn(console, 'error');
  jest.useFakeTimers({ now: RECORDED_AT });
  const household = recordedHousehold(role);
  const link = route.replace(/(\w+)\/\[\w+\]/, (match, kind) => `${kind}/${RECORDED_IDS[kind]}`);
  const { requests, pathname } = await openApp(link, {
    ...household,
    ...(route === '/sign-in' && { user: null }),
  });

  const reads = requests.map((request) => request.route).filter((sent) => sent.startsWith('GET'));
  expect(reads.filter((read) => !household.answers[read])).toEqual([]);
  expect(Sentry.captureException).not.toHaveBeenCalled();
  expect(log).not.toHaveBeenCalled();
  expect(pathname()).toBe(link.split('?')[0]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(NOT_THE_SCREEN)).not.toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(looseTextIn)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Back leads Home from a poster’s link that started the app', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openApp('/join/K7MQ3X');
    const listeners = listen.mock.calls.map(([, listener]) => listener);
    act(() => void listeners.findLast((listener) => listener()));
    await settle();
    expect(app.pathname()).toBe('/');
  });
}

test('an unknown link offers the way home', async () => {
  await openApp('/nowhere');
  expect(screen.getByText('Page not found')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Go to Home' })).toBeOnTheScreen();
});

test('a crash offers another try, and its report holds no address or console line', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('/', { memberships: [aMembership({ home: { plates: null } })] });
  log.mockRestore();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledWith(expect.any(TypeError));

  startCrashReports();
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  const report = { exception: {}, request: { url: '/join/K7MQ3X' }, breadcrumbs: ['B123ABC'] };
  expect(beforeSend(report)).toEqual({ exception: {} });
});
