import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform, Share } from 'react-native';
import {
  act,
  aMembership,
  fireEvent,
  openApp,
  pageOf,
  refusal,
  screen,
  settle,
  USER,
} from './support/app';

const PASSES = '/associations/association-1/passes';

const PASS = {
  id: 'pass-1',
  associationId: 'association-1',
  issuerId: USER.id,
  plate: 'IS44DAN',
  guestName: 'Dan',
  startsAt: '2090-06-10T07:00:00.000Z',
  endsAt: '2090-06-11T07:00:00.000Z',
  status: 'scheduled',
  gateState: null,
};

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openFilledForm(create) {
  const { requests } = await openApp('/passes/new', {
    answers: {
      [`GET ${PASSES}`]: pageOf(),
      [`POST ${PASSES}`]: create,
      'GET /passes/pass-1': PASS,
    },
  });
  fireEvent.changeText(screen.getByLabelText('Plate'), 'IS44DAN');
  fireEvent.changeText(screen.getByLabelText('Guest’s name'), 'Dan');
  return () => requests.filter(({ route }) => route === `POST ${PASSES}`).map(({ body }) => body);
}

async function pickStartOnIos(moment) {
  press(/^Start/);
  const [wheels] = screen.getAllByLabelText('Start').filter(({ props }) => props.mode);
  fireEvent(wheels, 'valueChange', {}, moment);
  press('Done');
}

async function pickStartOnAndroid(moment) {
  const dialogs = DateTimePickerAndroid.open.mock.calls;
  const day = new Date('2090-06-10T12:34:00Z');
  press(/^Start/);
  // The form redraws as time passes, which must not open the dialog anew.
  await settle(60_000);
  await act(async () => dialogs[0][0].onValueChange({}, day));
  expect(dialogs).toMatchObject([[{ mode: 'date' }], [{ mode: 'time', value: day }]]);
  await act(async () => dialogs[1][0].onValueChange({}, moment));
}

test("the phone's own picker sets the start, and the pass keeps its length", async () => {
  const sent = await openFilledForm(PASS);
  await Platform.select({ ios: pickStartOnIos, android: pickStartOnAndroid })(
    new Date(PASS.startsAt),
  );
  await settle();
  press('Create pass');
  await screen.findByRole('heading', { name: 'Guest pass' });
  expect(sent()).toMatchObject([{ startsAt: PASS.startsAt, endsAt: PASS.endsAt }]);
});

test('a pass from now that is retried minutes later is still the same pass', async () => {
  const sent = await openFilledForm(refusal(503, 'unavailable'));
  for (let tries = 0; tries < 2; tries += 1) {
    press('Create pass');
    await settle(120_000);
  }
  const [first, second] = sent();
  expect(second.id).toBe(first.id);
  expect(second.startsAt > first.startsAt).toBe(true);
});

test('where the gate is not connected, the form says that the administrator enters the pass', async () => {
  await openApp('/passes/new', {
    memberships: [aMembership({ association: { manualGate: true } })],
  });
  expect(screen.getByText(/the administrator has to enter each pass/)).toBeOnTheScreen();
});

test('the share sheet gets the address, the plate and the hours in Romanian time', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('/passes/pass-1', { answers: { 'GET /passes/pass-1': PASS } });
  press('Share with your guest');
  await settle();
  expect(share.mock.calls[0][0].message).toContain(
    'Address: Str. Teilor 12, Iași\nCar: IS 44 DAN\nFrom: 10 June at 10:00\nUntil: 11 June at 10:00',
  );
});

test('a pass on show turns active when its start comes', async () => {
  let startsAt;
  function passNow() {
    startsAt ??= new Date(Date.now() + 60_000);
    const status = Date.now() < startsAt ? 'scheduled' : 'active';
    return { ...PASS, startsAt: startsAt.toISOString(), status };
  }
  await openApp('/passes/pass-1', { answers: { 'GET /passes/pass-1': passNow } });
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  await settle(61_000);
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test.each([
  ['its host', USER.id, 'Not working yet – tell the administrator'],
  ['an admin', 'user-2', 'Plate not working'],
])('a pass that the gate refused is worded for %s', async (_, issuerId, label) => {
  const pass = { ...PASS, issuerId, issuer: { name: 'Elena' }, gateState: 'not_recognised' };
  await openApp('/passes/pass-1', { answers: { 'GET /passes/pass-1': pass } });
  expect(screen.getByText(label)).toBeOnTheScreen();
});

const MINUTE = 60_000;
const inMinutes = (count) => new Date(Date.now() + count * MINUTE).toISOString();
const goOffline = () => act(async () => onlineManager.setOnline(false));

test('offline, a pass still starts and ends, and loses the label of the gate', async () => {
  const pass = () => ({
    ...PASS,
    startsAt: inMinutes(1),
    endsAt: inMinutes(2),
    gateState: 'recognised',
  });
  await openApp('/passes/pass-1', { answers: { 'GET /passes/pass-1': pass } });
  await goOffline();
  await settle(MINUTE);
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText(/recognise/i)).toBeOnTheScreen();
  await settle(MINUTE);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText(/recognise|Share with/i)).toBeNull();
});

test("the API's word outranks a phone whose clock is ahead, and it is asked again", async () => {
  let status = 'active';
  const pass = () => ({ ...PASS, status, startsAt: inMinutes(-60), endsAt: inMinutes(-1) });
  await openApp('/passes/pass-1', { answers: { 'GET /passes/pass-1': pass } });
  expect(screen.getByText('Active')).toBeOnTheScreen();
  status = 'expired';
  await settle(2 * MINUTE);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('a phone that wakes offline days later counts no guest who has left, and no paid time that is over', async () => {
  const memberships = () =>
    pageOf(
      aMembership({
        subscription: { status: 'active', validTo: inMinutes(24 * 60).slice(0, 10) },
        home: {
          passes: { active: 1, scheduled: 0, open: [{ status: 'active', endsAt: inMinutes(90) }] },
        },
      }),
    );
  await openApp('/', { answers: { 'GET /me/memberships': memberships } });
  const lines = () => screen.queryAllByText(/^Paid until|^1 guest/);
  expect(lines()).toHaveLength(2);

  await goOffline();
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date(inMinutes(3 * 24 * 60)));
  act(() => focusManager.setFocused(undefined));
  await settle();
  expect(lines()).toEqual([]);
  expect(screen.getByText(/subscription has (ended|expired)/i)).toBeOnTheScreen();
});
