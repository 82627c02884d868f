import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CallButton, PillLine, Row, StatusPill } from '../../../components/ui';
import { joinFacts } from '../../../lib/format';
import { memberKind, memberName, standingPills } from '../standing';

export const memberHref = ({ id }) => `/admin/members/${id}`;

export function StandingPills({ pills }) {
  return (
    <PillLine>
      {pills.filter(Boolean).map((pill) => (
        <StatusPill key={pill.label} {...pill} />
      ))}
    </PillLine>
  );
}

export const DirectoryRow = memo(function DirectoryRow({ member }) {
  const { t } = useTranslation('members');
  const name = memberName(t, member);
  return (
    <Row
      href={memberHref(member)}
      leading={<Avatar name={name} />}
      title={name}
      detail={joinFacts(member.unitLabel, memberKind(t, member))}
      trailing={member.user.phone && <CallButton phone={member.user.phone} name={name} />}
    >
      <StandingPills pills={standingPills(t, member)} />
    </Row>
  );
});
