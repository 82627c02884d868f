import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../lib/api';
import { reportCrash } from '../../lib/crash-reports';
import { AppError, isWithheld } from '../../lib/errors';
import { queryClient, refreshEntities } from '../../lib/query-client';
import { usePagedRead, useRead } from '../../lib/reads';
import { shareApiSheet } from '../../lib/share';
import { useWrite } from '../../lib/writes';
import { usePaymentGateway } from './payment-gateway';

const entities = ['payment', 'membership'];

export const usePayment = (id) => useRead(`/payments/${encodeURIComponent(id)}`, { entities });

export const useMemberPayments = (membershipId) =>
  usePagedRead(`/memberships/${membershipId}/payments`, { entities });

export const useAssociationPayments = (associationId, params) =>
  usePagedRead(`/associations/${associationId}/payments`, { params, entities });

export const sharePaymentSheet = (associationId, name) =>
  shareApiSheet(`/associations/${associationId}/payments.csv`, name);

export const useMonthlyTotals = (associationId) =>
  useRead(`/associations/${associationId}/payment-totals`, { entities: ['payment'] });

const quotePath = (associationId) => `/associations/${associationId}/quote`;

export const useQuote = ({ associationId, ...params }, options) =>
  useRead(quotePath(associationId), {
    params,
    entities: [...entities, 'association'],
    // A collective quote lists every flat, so the device keeps only the one that a screen opens with.
    persist: params.months === 1 && !params.uncoveredOnly,
    placeholderData: keepPreviousData,
    ...options,
  });

const findPayment = (id) =>
  api.get(`/payments/${id}`).catch((error) => (isWithheld(error) ? null : Promise.reject(error)));

/** The quote on show may be an old one, so it is read again. If it differs, nothing is ordered. */
async function orderAsQuoted(order, fields) {
  const { associationId, method, ...params } = order;
  const path = quotePath(associationId);
  const shown = queryClient.getQueryData([path, params]);
  const fresh = await api.get(path, { params });
  if (JSON.stringify(fresh) === JSON.stringify(shown)) {
    return api.post('/payments', { ...order, ...fields });
  }

  // What changed it may be this very order, from a try whose answer was lost.
  const placed = await findPayment(fields.id);
  if (placed) return placed;
  queryClient.setQueryData([path, params], fresh);
  throw new AppError('quote_changed');
}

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
    const payment = await orderAsQuoted(order, { id });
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
    send: (order, id) => orderAsQuoted(order, { id, received: true }),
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
