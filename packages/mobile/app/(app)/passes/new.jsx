import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { NewPass } from '../../../src/features/passes/components/NewPass';

export default function NewPassRoute() {
  const { t } = useTranslation('passes');
  return (
    <MembersOnly approved back="/guests" title={t('new')}>
      <NewPass />
    </MembersOnly>
  );
}
