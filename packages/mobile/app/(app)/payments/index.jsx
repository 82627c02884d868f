import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { OwnPayments } from '../../../src/features/billing/components/OwnPayments';

export default function OwnPaymentList() {
  const { t } = useTranslation('billing');
  const heading = { title: t('own.title'), back: '/parking' };
  return (
    <MembersOnly approved {...heading}>
      <OwnPayments {...heading} />
    </MembersOnly>
  );
}
