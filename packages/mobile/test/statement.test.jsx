import { getDocumentAsync } from 'expo-document-picker';
import { forgetFile } from '../src/lib/device-files';
import { aMembership, fireEvent, openApp, screen, settle } from './support/app';

jest.mock('expo-document-picker');
jest.mock('../src/lib/device-files', () => ({
  ...jest.requireActual('../src/lib/device-files'),
  forgetFile: jest.fn(),
}));

const STATEMENTS = 'POST /associations/association-1/statements';
const PICKED = { uri: 'file:///cache/extras.sta', name: 'extras.sta', size: 900 };

const aCredit = (match) => ({
  date: '2027-01-05',
  amountRon: 100,
  text: 'parcare OG7K3M9QXA',
  member: { id: 'membership-2', name: 'Ana Pop', unitLabel: 'Ap. 4' },
  months: 2,
  linked: match === 'already_settled',
  match,
});

async function chooseStatement(picked, answers) {
  const memberships = [aMembership({ role: 'admin' })];
  const app = await openApp('/admin/statement', { memberships, answers });
  getDocumentAsync.mockResolvedValue({ assets: [picked] });
  fireEvent.press(screen.getByText('Choose statement'));
  await settle();
  await settle();
  return app;
}

test('the phone’s copy of a statement lasts until the admin leaves, and no longer', async () => {
  let credits = [aCredit('exact')];
  const app = await chooseStatement(PICKED, {
    [STATEMENTS]: () => ({ credits }),
    [`${STATEMENTS}/settle`]() {
      credits = [aCredit('already_settled')];
      return { settled: 1, credits };
    },
  });

  fireEvent.press(screen.getByText('Confirm 1 payment'));
  await settle();
  expect(screen.getByText('Everything in this statement is confirmed')).toBeTruthy();
  expect(forgetFile).not.toHaveBeenCalled();

  app.unmount();
  expect(forgetFile).toHaveBeenCalledWith(PICKED.uri);
});

test('a statement over 5 MB is refused before it is sent', async () => {
  const { requests } = await chooseStatement({ ...PICKED, size: 6e6 });
  expect(screen.getByText(/statements up to 5 MB/)).toBeTruthy();
  expect(requests.map(({ route }) => route)).not.toContain(STATEMENTS);
});
