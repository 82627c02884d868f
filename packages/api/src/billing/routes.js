import {
  newPaymentSchema,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  paymentOrderSchema,
  reversalSchema,
  storeReceiptSchema,
} from '@ograda/shared/billing';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { lockAssociation } from '../lib/locks.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import {
  monthlyTotalsAnswer,
  paymentAnswer,
  paymentDetailAnswer,
  quoteAnswer,
  subscriptionAnswer,
} from './answers.js';
import { placeOrder, requireRightToOrder } from './orders.js';
import {
  findPayment,
  listAssociationPayments,
  listMemberPayments,
  readMonthlyTotals,
  readPayment,
} from './queries.js';
import { quoteOrder } from './quotes.js';
import { settlePurchase, verifyReceipt } from './receipts.js';
import { confirmTransfer, reversePayment, withdrawPayment } from './settlement.js';
import { readSubscription } from './subscriptions.js';

/** Runs `change(tx, payment, input)` under the association's lock, and answers with the payment. */
const changePayment = (request, change, input = request.body) =>
  request.transaction(async (tx) => {
    await lockAssociation(tx, request.subject.associationId);
    await change(tx, await findPayment(tx, request.params.id), input);
    return readPayment(tx, request.params.id);
  });

export async function routes(app, { db, clock, stores }) {
  app.get('/memberships/:id/subscription', {
    config: { access: allow.own('memberships') },
    schema: { summary: "A member's paid time", response: { 200: subscriptionAnswer } },
    handler: ({ params }) => readSubscription(db, clock.now(), params.id),
  });

  app.get('/associations/:id/quote', {
    config: { access: allow.member('associations') },
    schema: {
      summary: 'What some months would cost one member or, for an admin, all flats',
      querystring: paymentOrderSchema.extend({ uncoveredOnly: z.stringbool().optional() }),
      response: { 200: quoteAnswer },
    },
    async handler({ caller, subject: { associationId }, query }) {
      requireRightToOrder(caller, query);
      return quoteOrder(db, clock.now(), stores, { ...query, associationId });
    },
  });

  app.post('/payments', {
    config: { access: allow.member('associations', { idInBody: 'associationId' }) },
    schema: {
      summary: 'Start a payment or, as an admin, record money that has arrived',
      body: newPaymentSchema,
      response: { 200: paymentDetailAnswer, 201: paymentDetailAnswer },
    },
    async handler({ caller, body }, reply) {
      requireRightToOrder(caller, body);
      return reply.createOnce({
        write: (tx, id) => placeOrder(tx, stores, { ...body, id }),
        read: (id) => readPayment(db, id),
      });
    },
  });

  app.get('/payments/:id', {
    config: { access: allow.own('payments') },
    schema: { summary: 'One payment', response: { 200: paymentDetailAnswer } },
    handler: ({ params }) => readPayment(db, params.id),
  });

  app.get('/memberships/:id/payments', {
    config: { access: allow.own('memberships') },
    schema: {
      summary: "A member's own payments",
      querystring: pageQuery,
      response: { 200: pageAnswer(paymentAnswer) },
    },
    handler: ({ params, query }) => listMemberPayments(db, params.id, query),
  });

  app.get('/associations/:id/payments', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: "The association's payments",
      querystring: pageQuery.extend({
        status: z.enum(PAYMENT_STATUSES).optional(),
        method: z.enum(PAYMENT_METHODS).optional(),
      }),
      response: { 200: pageAnswer(paymentAnswer) },
    },
    handler: ({ params, query }) => listAssociationPayments(db, params.id, query),
  });

  app.get('/associations/:id/payment-totals', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'What was paid in each of the last 12 months',
      response: { 200: monthlyTotalsAnswer },
    },
    handler: ({ params }) => readMonthlyTotals(db, clock.now(), params.id),
  });

  app.post('/payments/:id/store-receipt', {
    config: { access: allow.own('payments', { evenIfEnded: true }) },
    schema: {
      summary: "Settle a card or wallet payment with the store's receipt",
      body: storeReceiptSchema,
      response: { 200: paymentDetailAnswer },
    },
    async handler(request) {
      const payment = await findPayment(db, request.params.id);
      const purchase = await verifyReceipt(stores, payment, request.body);
      if (purchase.isPending) return readPayment(db, payment.id);
      return changePayment(request, settlePurchase, purchase);
    },
  });

  app.post('/payments/:id/confirm', {
    config: { access: allow.admin('payments') },
    schema: {
      summary: 'Confirm that a transfer has arrived',
      response: { 200: paymentDetailAnswer },
    },
    handler: (request) => changePayment(request, confirmTransfer),
  });

  app.post('/payments/:id/cancel', {
    config: { access: allow.own('payments') },
    schema: { summary: 'Cancel a pending payment', response: { 200: paymentDetailAnswer } },
    handler: (request) => changePayment(request, withdrawPayment),
  });

  app.post('/payments/:id/reverse', {
    config: { access: allow.admin('payments') },
    schema: {
      summary: 'Take back the months of a wrong payment',
      body: reversalSchema,
      response: { 200: paymentDetailAnswer },
    },
    handler: (request) => changePayment(request, reversePayment),
  });
}
