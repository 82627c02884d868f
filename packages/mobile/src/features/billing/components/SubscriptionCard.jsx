import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row, RowGroup, Text } from '../../../components/ui';
import { daysFromToday, formatRon, joinFacts } from '../../../lib/format';
import { useMemberPayments } from '../api';
import { describePaidTime, METHOD_ICONS } from '../wording';

function describeTimeLeft(t, { status, validTo }) {
  if (status !== 'active') return null;
  const count = daysFromToday(validTo);
  return count > 0 ? t('subscription.daysLeft', { count }) : t('subscription.lastDay');
}

/** A member's own paid time, the way to pay, and any payment that is still under way. */
export function SubscriptionCard({ membership: { id, subscription, association } }) {
  const { t } = useTranslation('billing');
  const payments = useMemberPayments(id).data?.items ?? [];
  const isCollective = association.billingMode === 'collective';
  const timeLeft = describeTimeLeft(t, subscription);
  const price = t('perMonth', { price: formatRon(association.pricePerMonthRon) });

  return (
    <>
      <Card dark flush className="flex-row flex-wrap items-center gap-3 p-5">
        <View className="shrink grow basis-48 gap-0.5">
          <Text variant="detail">{t(`subscription.labels.${subscription.status}`)}</Text>
          <Text variant="heading">{describePaidTime(t, subscription)}</Text>
          <Text variant="detail">
            {isCollective ? joinFacts(timeLeft, t('modes.collective')) : (timeLeft ?? price)}
          </Text>
        </View>
        {!isCollective && <Button variant="plain" label={t('pay.action')} href="/pay" />}
      </Card>
      <RowGroup>
        {payments
          .filter(({ status }) => status === 'pending')
          .map((payment) => (
            <Row
              key={payment.id}
              icon={METHOD_ICONS[payment.method]}
              tone="waiting"
              title={payment.reference ? t('transfer.pending') : t('store.pending')}
              detail={joinFacts(formatRon(payment.amountRon), payment.reference)}
              href={`/payments/${payment.id}`}
            />
          ))}
        {payments.length > 0 && <Row icon={ReceiptText} title={t('own.title')} href="/payments" />}
      </RowGroup>
    </>
  );
}
