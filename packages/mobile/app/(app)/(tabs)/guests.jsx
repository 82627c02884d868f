import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { Guests } from '../../../src/features/passes/components/Guests';

export default function GuestsTab() {
  const { t } = useTranslation();
  return (
    <MembersOnly approved title={t('places.guests')}>
      <Guests />
    </MembersOnly>
  );
}
