import { createTestStores } from '../../../../dev/server/stand-ins/stores.js';
import { bodyOf } from './client.js';

/** Asks for a payment, by default the person's own month by transfer. Resolves to the answer. */
export const orderPayment = (person, fields) =>
  person.post('/payments', {
    associationId: person.associationId,
    membershipId: person.membershipId,
    months: 1,
    method: 'transfer',
    ...fields,
  });

export const startTransfer = (person, fields) => bodyOf(orderPayment(person, fields));

export const recordCash = (admin, { membershipId }, months = 1) =>
  bodyOf(orderPayment(admin, { membershipId, months, method: 'cash', received: true }));

export const payForAllFlats = (admin, fields) =>
  bodyOf(orderPayment(admin, { membershipId: null, received: true, ...fields }));

export async function payByTestCard(person, fields) {
  const { id } = await bodyOf(orderPayment(person, { method: 'card', ...fields }));
  return bodyOf(person.post(`/payments/${id}/store-receipt`, createTestStores().purchase(id)));
}

export const subscriptionOf = (person) =>
  person.read(`/memberships/${person.membershipId}/subscription`);

export const validToOf = async (person) => (await subscriptionOf(person)).validTo;
