import { spacePhone } from '@ograda/shared/accounts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, CallButton, Plate, Row, StatusPill, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/format';
import { memberKind, memberName, reasonPills, standingPills, subscriptionPill } from '../standing';

export const memberHref = ({ id }) => `/admin/members/${id}`;

export function StandingPills({ pills }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {pills.filter(Boolean).map((pill) => (
        <StatusPill key={pill.label} {...pill} />
      ))}
    </View>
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

function PersonCell({ member }) {
  const { t } = useTranslation('members');
  const { phone } = member.user;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={memberName(t, member)} />
      <View className="flex-1">
        <Text variant="row">{memberName(t, member)}</Text>
        <Text variant="detail">{joinFacts(phone && spacePhone(phone), memberKind(t, member))}</Text>
      </View>
    </View>
  );
}

export const directoryColumns = (t) => [
  { label: t('column.member'), flex: 2.2, render: (member) => <PersonCell member={member} /> },
  { label: t('flat.title'), flex: 1.3, render: ({ unitLabel }) => unitLabel },
  {
    label: t('column.plates'),
    flex: 1.3,
    render: ({ plateNumbers }) =>
      plateNumbers.map((number) => <Plate small key={number} number={number} />),
  },
  {
    label: t('column.subscription'),
    flex: 1.9,
    render: (member) => <StandingPills pills={[subscriptionPill(t, member)]} />,
  },
  {
    label: t('column.why'),
    flex: 1.9,
    render: (member) => <StandingPills pills={reasonPills(t, member)} />,
  },
];
