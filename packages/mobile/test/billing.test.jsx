import { onlineManager } from '@tanstack/react-query';
import { handOverPage } from '../src/lib/device-files';
import { queryClient } from '../src/lib/query-client';
import {
  act,
  aMembership,
  answerRequests,
  fireEvent,
  openApp,
  pageOf,
  refusal,
  screen,
  settle,
} from './support/app';

jest.mock('../src/lib/device-files', () => ({
  ...jest.requireActual('../src/lib/device-files'),
  handOverPage: jest.fn(),
}));
jest.mock('../src/lib/print-fonts', () => ({ printFontFaces: async () => [] }));

const QUOTING = 'GET /associations/association-1/quote';
const QUOTE = {
  amountRon: 50,
  pricePerMonthRon: 50,
  months: 1,
  methods: ['card', 'wallet', 'transfer'],
  validTo: '2031-04-10',
};
const PAYMENT = {
  associationId: 'association-1',
  membershipId: 'membership-1',
  beneficiary: 'Teilor Residence',
  amountRon: 50,
  months: 1,
  method: 'card',
  productId: 'parking.5000',
  unitLabels: [],
};
const TRANSFER = {
  ...PAYMENT,
  productId: null,
  status: 'pending',
  reference: 'OG7K2M9QXA',
  iban: 'RO49AAAA1B31007593840000',
  expiresAt: '2031-03-24T10:00:00Z',
};

const aGateway = (start) => ({ start: jest.fn(start), onPurchase: () => () => {} });
const writesIn = (requests) => requests.filter(({ route }) => route.startsWith('POST /payments'));

const openPay = (paymentGateway, { quote, answers, ...options } = {}) =>
  openApp('/pay', {
    services: { paymentGateway },
    answers: {
      [QUOTING]: { ...QUOTE, ...quote },
      'POST /payments': ({ body }) => ({ ...PAYMENT, ...body }),
      ...answers,
    },
    ...options,
  });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle(500);
}

test('with no gateway handed in, Pay offers bank transfer alone', async () => {
  await openPay(undefined);
  expect(screen.getByRole('radio', { name: /Bank transfer/ })).toBeChecked();
  expect(screen.queryByText(/^(Card|Wallet)$/)).toBeNull();
});

test('with no way to pay, a resident is sent to the administrator', async () => {
  const memberships = [aMembership({ association: { iban: null } })];
  await openPay(undefined, { memberships, quote: { methods: ['card', 'wallet'] } });
  expect(screen.getByRole('button', { name: 'Call the administrator' })).toBeOnTheScreen();
});

test('a failed purchase is cancelled, and trying again is a new payment', async () => {
  const gateway = aGateway(async () => 'failed');
  const { requests, pathname } = await openPay(gateway);
  await press(/^Pay 50/);
  expect(screen.getByText(/You were not charged/)).toBeOnTheScreen();
  await press(/^Pay 50/);

  const [first, cancellation, second] = writesIn(requests);
  const order = { paymentId: first.body.id, productId: 'parking.5000', method: 'card' };
  expect(gateway.start).toHaveBeenNthCalledWith(1, 1, order);
  expect(cancellation.route).toBe(`POST /payments/${first.body.id}/cancel`);
  expect(second.body.id).not.toBe(first.body.id);
  expect(pathname()).toBe('/pay');
});

test('a gateway that breaks may have charged, so the payment is left pending', async () => {
  const { requests, pathname } = await openPay(aGateway(() => Promise.reject(new Error('lost'))));
  await press(/^Pay 50/);
  const writes = writesIn(requests);
  expect(writes).toHaveLength(1);
  expect(pathname()).toBe(`/payments/${writes[0].body.id}`);
});

test('a resident with a pending transfer is warned, and is led to it in place of a second', async () => {
  await openPay(aGateway(), { quote: { pendingTransferId: 'payment-1' } });
  expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: /Bank transfer/ }));
  expect(screen.getByRole('link', { name: 'See that transfer' })).toBeOnTheScreen();
});

describe('Pay, seen before', () => {
  /** Starts the app again, and presses Pay before the API has said what it costs now. */
  async function payFromSavedQuote(answer) {
    const paymentGateway = aGateway(async () => 'pending');
    const first = await openPay(paymentGateway);
    await settle(2000);
    first.unmount();
    queryClient.clear();

    let release;
    const late = new Promise((resolve) => (release = resolve));
    const { requests } = await openPay(paymentGateway, { answers: { [QUOTING]: () => late } });
    await press(/^Pay 50/);
    expect(writesIn(requests)).toEqual([]);
    release(answer);
    await settle(500);
    return requests;
  }

  test('is drawn at once, and pays once the price is known to stand', async () => {
    expect(writesIn(await payFromSavedQuote(QUOTE))).toHaveLength(1);
  });

  test('pays nothing at a price that has changed until it is pressed again', async () => {
    const requests = await payFromSavedQuote({ ...QUOTE, amountRon: 60, pricePerMonthRon: 60 });
    expect(writesIn(requests)).toEqual([]);
    expect(screen.getByText(/The amount or the terms have changed/)).toBeOnTheScreen();
    await press(/^Pay 60/);
    expect(writesIn(requests)).toHaveLength(1);
  });

  test('pays nothing while the price cannot be read', async () => {
    expect(writesIn(await payFromSavedQuote(refusal(503, 'unavailable')))).toEqual([]);
  });
});

describe('an order that got no answer, tried again when the quote has changed', () => {
  async function payAndRetry({ hasArrived }) {
    const app = await openPay(undefined);
    const answers = {
      'GET /me/memberships': pageOf(aMembership()),
      'POST /payments': () => (answers[QUOTING] = refusal(504, 'unavailable')),
      [QUOTING]: QUOTE,
    };
    const requests = answerRequests(answers);
    await press(/transfer/i);
    await settle(2000);

    const { body } = writesIn(requests)[0];
    const change = hasArrived ? { pendingTransferId: body.id } : { amountRon: 60 };
    answers[QUOTING] = { ...QUOTE, ...change };
    if (hasArrived) answers[`GET /payments/${body.id}`] = { ...TRANSFER, ...body };
    await press(/transfer/i);
    expect(writesIn(requests)).toHaveLength(1);
    return { id: body.id, pathname: app.pathname() };
  }

  test('is taken up if it had arrived', async () => {
    const { id, pathname } = await payAndRetry({ hasArrived: true });
    expect(pathname).toBe(`/payments/${id}`);
  });

  test('is not sent at the new price if it had not', async () => {
    await payAndRetry({ hasArrived: false });
    expect(screen.getByText(/The amount or the terms have changed/)).toBeOnTheScreen();
  });
});

test('paying is blocked offline', async () => {
  await openPay(aGateway());
  await act(async () => onlineManager.setOnline(false));
  expect(screen.getByText('Payments need a connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

/** Opens the app with a purchase left from before. Returns what finishes it with the store. */
async function openWithPurchase(receive) {
  const finish = jest.fn();
  function onPurchase(deliver) {
    deliver({ paymentId: 'payment-1', store: 'play_store', token: 'abc' }).then(finish, () => {});
    return () => {};
  }
  await openApp('/', {
    services: { paymentGateway: { onPurchase } },
    answers: { 'POST /payments/payment-1/store-receipt': receive },
  });
  return finish;
}

test('a purchase from an earlier launch is sent at start, and again until the API has it', async () => {
  const settled = { ...PAYMENT, status: 'succeeded', settledAt: '2031-03-10T10:00:00Z' };
  const receive = jest.fn(() => settled).mockReturnValueOnce(refusal(503, 'unavailable'));
  const finish = await openWithPurchase(receive);
  expect(receive.mock.calls[0][0].body).toEqual({ store: 'play_store', token: 'abc' });
  expect(finish).not.toHaveBeenCalled();

  await settle(30_000);
  await settle();
  expect(finish).toHaveBeenCalledTimes(1);
});

test('a purchase whose money the store still waits for is left unfinished', async () => {
  const receive = jest.fn(() => ({ ...PAYMENT, status: 'pending', settledAt: null }));
  const finish = await openWithPurchase(receive);
  await settle();
  expect(receive).toHaveBeenCalledTimes(1);
  expect(finish).not.toHaveBeenCalled();
});

test('the confirmation is a PDF with the day of payment, and keeps a name as text', async () => {
  const payment = {
    ...PAYMENT,
    id: 'payment-1',
    status: 'succeeded',
    payerName: '<b>Ana</b>',
    paidOn: '2027-03-01',
  };
  await openApp('/payments/payment-1', { answers: { 'GET /payments/payment-1': payment } });
  await press('Share confirmation');

  const [page, name] = handOverPage.mock.calls[0];
  expect(page).toContain('1 March 2027');
  expect(page).toContain('&lt;b&gt;Ana&lt;/b&gt;');
  expect(name).toMatch(/^Payment-confirmation-.*\.pdf$/);
});
