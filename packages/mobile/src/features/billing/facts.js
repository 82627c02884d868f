import { TZDate } from '@date-fns/tz';
import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { formatFullDay } from '../../lib/format';
import { nameFlats, namePayer } from './wording';

export const isPendingTransfer = ({ status, method }) =>
  status === 'pending' && method === 'transfer';

// The books keep Romanian dates, wherever the phone is.
const bookDay = (moment) => moment && formatFullDay(new TZDate(moment, ROMANIAN_TIME));

/** What a payment's screen and its confirmation list, as `[label, value]`. */
export const listPaymentFacts = (t, payment) =>
  [
    [t('payment.payer'), payment.membershipId && namePayer(t, payment)],
    [t('payment.for'), nameFlats(t, payment)],
    [t('payment.period'), t('months', { count: payment.months })],
    [t('payment.method'), t(`methods.${payment.method}`)],
    [t('payment.reference'), payment.reference],
    [t('payment.startedOn'), !payment.settledAt && bookDay(payment.createdAt)],
    [t('payment.paidOn'), bookDay(payment.settledAt)],
    [t('payment.reversedOn'), bookDay(payment.reversedAt)],
  ].filter(([, value]) => value);
