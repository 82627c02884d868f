import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Row, StatusPill } from '../../../components/ui';
import { formatDay, formatRon, joinFacts } from '../../../lib/format';
import { METHOD_ICONS, nameFlats, namePayer } from '../wording';

const STATUS_LOOKS = {
  pending: { tone: 'waiting' },
  succeeded: { tone: 'good' },
  failed: { tone: 'neutral', icon: X },
  reversed: { tone: 'problem', icon: Undo2 },
};

export function PaymentStatus({ payment: { status } }) {
  const { t } = useTranslation('billing');
  return <StatusPill {...STATUS_LOOKS[status]} label={t(`statuses.${status}`)} />;
}

/** Most payments in a list are paid, so only the others show their status. */
export function PaymentRow({ payment, namesPayer }) {
  const { t } = useTranslation('billing');
  const { id, method, amountRon, months, settledAt, createdAt, status } = payment;
  return (
    <Row
      icon={METHOD_ICONS[method]}
      caption={namesPayer && joinFacts(namePayer(t, payment), nameFlats(t, payment))}
      title={joinFacts(formatRon(amountRon), t('months', { count: months }))}
      detail={joinFacts(t(`methods.${method}`), formatDay(settledAt ?? createdAt))}
      href={`/payments/${id}`}
    >
      {status !== 'succeeded' && <PaymentStatus payment={payment} />}
    </Row>
  );
}
