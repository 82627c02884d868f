import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, SearchBox, Skeleton } from '../../../src/components/ui';
import { useMembership } from '../../../src/contexts/Membership';
import { useAssociationSummary } from '../../../src/features/admin/api';
import { AdminPlaces } from '../../../src/features/admin/components/AdminPlaces';
import { MemberCounts } from '../../../src/features/admin/components/MemberCounts';
import { WaitingWork } from '../../../src/features/admin/components/WaitingWork';

const lookUp = (number) => router.navigate({ pathname: '/admin/lookup', params: { number } });

export default function AdminOverview() {
  const { t } = useTranslation('admin');
  const { association } = useMembership();
  const query = useAssociationSummary(association.id);

  return (
    <Screen back label={association.name} title={t('places.admin')}>
      <SearchBox capitals label={t('whoseCar')} onSubmit={lookUp} />
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(summary) => (
          <>
            <MemberCounts counts={summary.members} />
            <WaitingWork summary={summary} />
          </>
        )}
      </QueryView>
      <AdminPlaces summary={query.data} />
    </Screen>
  );
}
