import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Row, RowGroup, Section, Skeleton } from '../../../components/ui';
import { useMemberPayments } from '../api';
import { isPendingTransfer } from '../facts';
import { describePaidTime } from '../wording';
import { PaymentRow } from './PaymentRow';
import { RecordPayment } from './RecordPayment';

const AT_FIRST = 3;
const AT_A_TIME = 12;

const SUBSCRIPTION_LOOKS = {
  active: { icon: CalendarCheck, tone: 'good' },
  expired: { icon: CalendarX, tone: 'problem' },
  none: { icon: CalendarOff },
};

function PaidTime({ member }) {
  const { t } = useTranslation('billing');
  const payments = useMemberPayments(member.id);
  const [shown, setShown] = useState(AT_FIRST);
  const [recording, setRecording] = useState(false);
  const { subscription } = member;

  function showMore() {
    setShown(shown + AT_A_TIME);
    const runsOut = shown + AT_A_TIME >= payments.data.items.length;
    return runsOut && payments.hasNextPage ? payments.fetchNextPage() : undefined;
  }

  const renderPayments = ({ items }) => (
    <>
      <RowGroup>
        <Row
          {...SUBSCRIPTION_LOOKS[subscription.status]}
          title={describePaidTime(t, subscription)}
          detail={subscription.paidBy === 'association' && t('subscription.byAssociation')}
        />
        {items.slice(0, shown).map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {(items.length > shown || payments.hasNextPage) && (
          <Button variant="quiet" label={t('showMore')} onPress={showMore} />
        )}
      </RowGroup>
      {member.status === 'approved' && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('record.action')}
          onPress={() => setRecording(true)}
        />
      )}
      {recording && (
        <RecordPayment
          member={member}
          pendingTransfer={items.find(isPendingTransfer)}
          onClose={() => setRecording(false)}
        />
      )}
    </>
  );

  return (
    <Section label={t('subscription.labels.none')}>
      <QueryView query={payments} skeleton={<Skeleton rows={2} />}>
        {renderPayments}
      </QueryView>
    </Section>
  );
}

/** A member's subscription and payments, for an admin. One who was never approved has neither. */
export function MemberBilling({ member }) {
  return ['approved', 'removed'].includes(member.status) ? <PaidTime member={member} /> : null;
}
