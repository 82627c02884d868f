import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../src/lib/query-client';
import { aMembership, openApp, screen, settle } from './support/app';

const PAYMENT = {
  id: 'payment-1',
  associationId: 'association-1',
  membershipId: 'membership-9',
  payerName: 'Radu Matei',
  amountRon: 50,
  months: 1,
  method: 'cash',
  status: 'succeeded',
  paidOn: '2027-03-01',
};
const ELSEWHERE = aMembership({ id: 'membership-2', associationId: 'association-2' });
const AS_ADMIN = aMembership({ role: 'admin' });

async function visit(url, options) {
  const app = await openApp(url, options);
  await settle(2000);
  const isPayerShown = screen.queryByText('Radu Matei') !== null;
  app.unmount();
  queryClient.clear();
  return isPayerShown;
}

test.each([
  ['forgotten once they are removed', [ELSEWHERE], false],
  ['forgotten once they are only a resident', [aMembership({ role: 'resident' })], false],
  ['kept when they join another association', [AS_ADMIN, ELSEWHERE], true],
])('what an admin has seen is %s', async (_, memberships, isKept) => {
  const visitPayment = (answer, options) =>
    visit('/payments/payment-1', { answers: { 'GET /payments/payment-1': answer }, ...options });
  expect(await visitPayment(PAYMENT, { memberships: [AS_ADMIN] })).toBe(true);

  await visit('/settings', { memberships });
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(saved.join().includes('Radu Matei')).toBe(isKept);
  expect(await visitPayment(() => new Promise(() => {}), { memberships })).toBe(isKept);
});
