import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useMemberPayments } from '../api';
import { PaymentRow } from './PaymentRow';

export function OwnPayments({ title, back }) {
  const { t } = useTranslation('billing');
  const { membership, association } = useMembership();
  const payments = useMemberPayments(membership.id);
  const paysOwn = association.billingMode === 'individual';

  const empty = (
    <EmptyState
      icon={ReceiptText}
      title={t('noPayments')}
      text={paysOwn ? t('own.empty') : t('pay.nothingToPay')}
    >
      {paysOwn && <Button label={t('pay.action')} href="/pay" />}
    </EmptyState>
  );
  return (
    <Screen label={association.name} title={title} back={back} scroll={false}>
      <PagedList
        query={payments}
        empty={empty}
        renderRow={(item) => <PaymentRow payment={item} />}
      />
    </Screen>
  );
}
