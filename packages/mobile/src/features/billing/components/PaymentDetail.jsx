import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button, Card, QueryView, Row, RowGroup, Screen, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { formatDay, formatRon } from '../../../lib/format';
import { leaveScreen } from '../../../lib/navigation';
import { usePayment } from '../api';
import { shareConfirmation } from '../confirmation';
import { isPendingTransfer, listPaymentFacts } from '../facts';
import { CountedFlats } from './CountedFlats';
import { CancelPaymentButton, ConfirmTransferButton, ReversePaymentButton } from './PaymentActions';
import { PaymentStatus } from './PaymentRow';
import { TransferDetails } from './TransferDetails';

function explainStatus(t, { membershipId, status, method, failure, reason, expiresAt }) {
  if (status === 'succeeded') return null;
  if (status === 'reversed') return t('reverse.because', { reason });
  if (method !== 'transfer') return failure ? t('store.failed') : t('store.pendingText');
  if (failure) return t(`failures.${failure}`);
  const day = formatDay(expiresAt);
  return membershipId ? t('transfer.deadline', { day }) : t('collective.deadline', { day });
}

function PaymentFacts({ payment }) {
  const { t } = useTranslation('billing');
  const explanation = explainStatus(t, payment);
  return (
    <>
      <Card dark flush className="gap-2 p-5">
        <PaymentStatus payment={payment} />
        <Text variant="headline">{formatRon(payment.amountRon)}</Text>
        {explanation && <Text tone="muted">{explanation}</Text>}
      </Card>
      <RowGroup>
        {listPaymentFacts(t, payment).map(([label, value]) => (
          <Row key={label} caption={label} title={value} />
        ))}
      </RowGroup>
    </>
  );
}

function MainAction({ payment, isAdmin, isOwn }) {
  const { t } = useTranslation('billing');
  if (payment.status === 'succeeded') {
    const share = () => shareConfirmation(t, payment);
    return <Button icon={Share2} label={t('confirmation.share')} onPress={share} />;
  }
  return (
    <>
      {isAdmin && isPendingTransfer(payment) && (
        <ConfirmTransferButton payment={payment} variant={isOwn ? 'soft' : 'accent'} />
      )}
      {isOwn && payment.status === 'pending' && (
        <Button label={t('done')} onPress={() => leaveScreen('/parking')} />
      )}
    </>
  );
}

function PaymentBody({ payment, isAdmin, isOwn }) {
  const { status, membershipId, unitLabels } = payment;
  const isToBeSent = isOwn && isPendingTransfer(payment);
  return (
    <>
      {isToBeSent ? <TransferDetails payment={payment} /> : <PaymentFacts payment={payment} />}
      {!membershipId && <CountedFlats units={unitLabels.map((unitLabel) => ({ unitLabel }))} />}
      {status === 'pending' && <CancelPaymentButton payment={payment} />}
      {status === 'succeeded' && isAdmin && <ReversePaymentButton payment={payment} />}
    </>
  );
}

export function PaymentDetail({ id }) {
  const { t } = useTranslation('billing');
  const { membershipIn } = useMembership();
  const query = usePayment(id);
  const payment = query.data;
  const viewer = membershipIn(payment?.associationId);
  const isAdmin = viewer?.role === 'admin';
  const seen = { payment, isAdmin, isOwn: viewer?.id === payment?.membershipId };

  return (
    <Screen
      label={payment?.beneficiary}
      title={payment?.unitCount ? t('collective.title') : t('payment.title')}
      back={isAdmin ? '/admin/billing' : '/parking'}
      footer={viewer && <MainAction {...seen} />}
    >
      <QueryView query={query}>{() => <PaymentBody {...seen} />}</QueryView>
    </Screen>
  );
}
