import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../src/components/MembersOnly';
import { MoveRequests } from '../../src/features/move-requests/components/MoveRequests';

export default function MoveRequestsRoute() {
  const { t } = useTranslation('move-requests');
  return (
    <MembersOnly approved back title={t('title')}>
      <MoveRequests />
    </MembersOnly>
  );
}
