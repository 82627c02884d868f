import { formatFullDay } from '../../lib/format';
import { namePayer } from './wording';

export const isPendingTransfer = ({ status, method }) =>
  status === 'pending' && method === 'transfer';

/** What a payment's screen and its confirmation list, as `[label, value]`. */
export const listPaymentFacts = (t, payment) =>
  [
    [t('payment.payer'), payment.membershipId && namePayer(t, payment)],
    [t('payment.flat'), payment.unitLabel],
    [t('payment.period'), t('months', { count: payment.months })],
    [t('payment.method'), t(`methods.${payment.method}`)],
    [t('payment.reference'), payment.reference],
    [t('payment.startedOn'), !payment.paidOn && formatFullDay(payment.createdAt)],
    [t('payment.paidOn'), payment.paidOn && formatFullDay(payment.paidOn)],
    [t('payment.reversedOn'), payment.reversedAt && formatFullDay(payment.reversedAt)],
  ].filter(([, value]) => value);
