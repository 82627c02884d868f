import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { Parking } from '../../../src/features/parking/components/Parking';

export default function ParkingTab() {
  const { t } = useTranslation();
  return (
    <MembersOnly approved title={t('places.parking')}>
      <Parking />
    </MembersOnly>
  );
}
