import { spacePhone } from '@ograda/shared/accounts';
import { useTranslation } from 'react-i18next';
import { Avatar, CallButton, Row, RowGroup } from '../../../components/ui';
import { formatDaysAgo, joinFacts } from '../../../lib/format';
import { isLiveMember, memberKind, memberName, standingPills } from '../standing';
import { FlatRow } from './FlatRow';
import { memberHref, StandingPills } from './MemberRows';

/** How to reach a member, where they live, and who else lives there. */
export function MemberFacts({ member }) {
  const { t } = useTranslation('members');
  const { user, lastActiveAt, flatmates } = member;
  const name = memberName(t, member);
  const stillBelongs = isLiveMember(member);
  const lastSeen = lastActiveAt && t('lastSeen', { when: formatDaysAgo(lastActiveAt) });

  return (
    <RowGroup>
      <Row
        leading={<Avatar name={name} />}
        title={user.phone ? spacePhone(user.phone) : t('noPhone')}
        detail={stillBelongs && joinFacts(memberKind(t, member), lastSeen)}
        trailing={user.phone && <CallButton phone={user.phone} name={name} />}
      >
        {stillBelongs && <StandingPills pills={standingPills(t, member)} />}
      </Row>
      <FlatRow member={member} isFixed={!stillBelongs} />
      {stillBelongs &&
        flatmates.map((mate) => (
          <Row
            key={mate.id}
            href={memberHref(mate)}
            via="push"
            leading={<Avatar name={mate.name} />}
            caption={t(`flatmate.${mate.status}`)}
            title={mate.name ?? t('nameless')}
          />
        ))}
    </RowGroup>
  );
}
