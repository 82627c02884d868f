import CheckCheck from 'lucide-react-native/icons/check-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { EmptyState, PersonCell, Row, Text, Touchable } from '../../../components/ui';
import { formatDay, formatDaysAgo, formatRon, joinFacts } from '../../../lib/format';
import { nameFlats, namePayer } from '../wording';
import { ConfirmTransferButton } from './PaymentActions';
import { PaymentRow, PaymentStatus } from './PaymentRow';

// The two lists of Admin › Billing, as the props of a `PagedList`.

const paymentHref = ({ id }) => `/payments/${id}`;

const renderPayer = (t, payment) => (
  <PersonCell name={namePayer(t, payment)} detail={nameFlats(t, payment)} />
);

const amountColumn = (t) => ({
  label: t('payment.amount'),
  render: ({ amountRon, months }) => (
    <View>
      <Text variant="button">{formatRon(amountRon)}</Text>
      <Text variant="detail">{t('months', { count: months })}</Text>
    </View>
  ),
});

const renderDated = (fact, day) => (
  <View>
    <Text>{fact}</Text>
    <Text variant="detail">{day}</Text>
  </View>
);

const renderConfirm = (t, payment) => (
  <ConfirmTransferButton
    small
    variant="soft"
    payment={payment}
    aria-label={joinFacts(t('confirm.action'), namePayer(t, payment))}
  />
);

export const transferListProps = (t) => ({
  empty: (
    <EmptyState
      icon={CheckCheck}
      tone="good"
      title={t('admin.noTransfers')}
      text={t('admin.noTransfersText')}
    />
  ),
  renderRow: (payment) => (
    <Row
      caption={joinFacts(namePayer(t, payment), nameFlats(t, payment))}
      title={formatRon(payment.amountRon)}
      detail={joinFacts(payment.reference, formatDaysAgo(payment.createdAt))}
      href={paymentHref(payment)}
      trailing={renderConfirm(t, payment)}
    />
  ),
  columns: [
    {
      label: t('payment.payer'),
      flex: 2,
      render: (payment) => (
        <Touchable href={paymentHref(payment)}>{renderPayer(t, payment)}</Touchable>
      ),
    },
    amountColumn(t),
    {
      label: t('payment.reference'),
      flex: 1.5,
      render: ({ reference, createdAt }) => renderDated(reference, formatDaysAgo(createdAt)),
    },
    { label: t('admin.arrived'), flex: 1.6, render: (payment) => renderConfirm(t, payment) },
  ],
});

export const historyListProps = (t) => ({
  empty: <EmptyState icon={ReceiptText} title={t('noPayments')} text={t('admin.noPaymentsText')} />,
  renderRow: (payment) => <PaymentRow namesPayer payment={payment} />,
  rowHref: paymentHref,
  columns: [
    { label: t('payment.payer'), flex: 2, render: (payment) => renderPayer(t, payment) },
    amountColumn(t),
    {
      label: t('payment.method'),
      flex: 1.3,
      render: ({ method, settledAt, createdAt }) =>
        renderDated(t(`methods.${method}`), formatDay(settledAt ?? createdAt)),
    },
    {
      label: t('admin.status'),
      flex: 1.75,
      render: (payment) => <PaymentStatus payment={payment} />,
    },
  ],
});
