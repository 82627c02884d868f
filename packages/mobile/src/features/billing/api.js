import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../lib/api';
import { reportCrash } from '../../lib/crash-reports';
import { refreshEntities } from '../../lib/query-client';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';
import { usePaymentGateway } from './payment-gateway';

const entities = ['payment', 'membership'];

export const usePayment = (id) => useRead(`/payments/${encodeURIComponent(id)}`, { entities });

export const useMemberPayments = (membershipId) =>
  usePagedRead(`/memberships/${membershipId}/payments`, { entities });

export const useAssociationPayments = (associationId, params) =>
  usePagedRead(`/associations/${associationId}/payments`, { params, entities });

export const useMonthlyTotals = (associationId) =>
  useRead(`/associations/${associationId}/payment-totals`, { entities: ['payment'] });

export const useQuote = ({ associationId, ...params }, options) =>
  useRead(`/associations/${associationId}/quote`, {
    params,
    entities: [...entities, 'association'],
    // One kept from earlier could offer an amount that is no longer the price.
    persist: false,
    gcTime: 0,
    placeholderData: keepPreviousData,
    ...options,
  });

// This never rejects: a retry after the store's sheet has opened could charge twice.
async function buyInStore(gateway, { id, months, productId, method }) {
  try {
    const outcome = await gateway.start(months, { paymentId: id, productId, method });
    // One that cannot be cancelled now times out by itself.
    if (outcome === 'failed') await api.post(`/payments/${id}/cancel`, {}).catch(() => {});
    return outcome;
  } catch (error) {
    reportCrash(error);
    return 'pending';
  }
}

/** Starts a payment. Its answer is `{ id, outcome }`, and a transfer's outcome is 'pending'. */
export function useCheckout(options) {
  const gateway = usePaymentGateway();
  async function send(order, id) {
    const payment = await api.post('/payments', { ...order, id });
    return { id, outcome: payment.productId ? await buyInStore(gateway, payment) : 'pending' };
  }
  return useWrite({ send, entities, ...options });
}

/** Rejects until the purchase has counted, so that the gateway keeps it and brings it again. */
export async function deliverPurchase({ paymentId, store, token }) {
  const { settledAt } = await api.post(`/payments/${paymentId}/store-receipt`, { store, token });
  if (!settledAt) throw new Error('The store is still waiting for the money');
  refreshEntities(entities);
}

export const useRecordPayment = (options) =>
  useWrite({
    send: (order, id) => api.post('/payments', { ...order, id, received: true }),
    entities,
    ...options,
  });

/** `action` is 'confirm', 'cancel' or 'reverse'. */
export const usePaymentAction = (id, action, options) =>
  useWrite({
    send: (body = {}) => api.post(`/payments/${id}/${action}`, body),
    entities,
    ...options,
  });
