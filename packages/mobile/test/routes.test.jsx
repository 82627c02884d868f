import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../src/lib/crash-reports';
import { aMembership, openApp, screen } from './support/app';
import { readFilesUnder } from './support/locale-files';

jest.mock('../src/lib/settings', () => ({
  ...jest.requireActual('../src/lib/settings'),
  SENTRY_DSN: 'https://key@sentry.test/1',
}));

const PATHS = readFilesUnder('mobile/app', /(?<!_layout|not-found)\.jsx$/).map(([file]) =>
  `/${file}`.replace(/\/\(\w+\)|\/index|\.jsx/g, '').replace(/\[\w+\]/, 'K7MQ3X'),
);

test.each(PATHS)('%s renders for an admin', async (path) => {
  await openApp(path || '/', { memberships: [aMembership({ role: 'admin' })] });
  expect(Sentry.captureException).not.toHaveBeenCalled();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText('Page not found')).toBeNull();
});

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
