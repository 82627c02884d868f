import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView, Screen } from '../../../../src/components/ui';
import { MemberBilling } from '../../../../src/features/billing/components/MemberBilling';
import { ProofReview } from '../../../../src/features/documents/components/ProofReview';
import { MemberHistory } from '../../../../src/features/history/components/HistoryEntries';
import { useMemberRecord } from '../../../../src/features/members/api';
import { MemberFacts } from '../../../../src/features/members/components/MemberFacts';
import { MembershipActions } from '../../../../src/features/members/components/MembershipActions';
import { isLiveMember, memberName } from '../../../../src/features/members/standing';
import { PlatesSection } from '../../../../src/features/parking/components/PlatesSection';

export default function MemberRecord() {
  const { t } = useTranslation('members');
  const query = useMemberRecord(useLocalSearchParams().id);

  return (
    <Screen
      back="/admin/members"
      label={t('places.members')}
      title={query.data ? memberName(t, query.data) : t('column.member')}
    >
      <QueryView query={query}>
        {(member) => (
          <>
            {!isLiveMember(member) && <Notice tone="neutral" title={t(`ended.${member.status}`)} />}
            <MemberFacts member={member} />
            <ProofReview membershipId={member.id} />
            {member.status === 'approved' && <PlatesSection membershipId={member.id} />}
            <MemberBilling member={member} />
            {isLiveMember(member) && <MembershipActions member={member} />}
            <MemberHistory member={member} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
