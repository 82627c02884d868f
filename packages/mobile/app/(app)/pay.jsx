import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../src/components/MembersOnly';
import { OwnCheckout } from '../../src/features/billing/components/OwnCheckout';

export default function PayForParking() {
  const { t } = useTranslation('billing');
  const heading = { title: t('pay.title'), back: '/parking' };
  return (
    <MembersOnly approved {...heading}>
      <OwnCheckout {...heading} />
    </MembersOnly>
  );
}
