import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../src/components/ui';
import { useMembership } from '../../../src/contexts/Membership';
import { useInviteCode } from '../../../src/features/invite/api';
import { InviteActions, InviteCodeCard } from '../../../src/features/invite/components/Invitation';

export default function InviteResidents() {
  const { t } = useTranslation('invite');
  const { association } = useMembership();
  const query = useInviteCode(association.id);

  return (
    <Screen back="/admin" label={association.name} title={t('title')}>
      <QueryView query={query}>
        {(invite) => (
          <>
            <InviteCodeCard invite={invite} />
            <InviteActions association={association} invite={invite} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
