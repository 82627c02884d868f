import { spacePhone } from '@ograda/shared/accounts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Plate, Text } from '../../../components/ui';
import { useIsCramped } from '../../../components/use-cramped';
import { joinFacts } from '../../../lib/format';
import { memberKind, memberName, reasonPills, standingPills, subscriptionPill } from '../standing';
import { StandingPills } from './MemberRows';

const ROOM_FOR_ALL_COLUMNS = 1200;

const personColumn = (t, factOf) => ({
  label: t('column.member'),
  flex: 2.5,
  render: (member) => (
    <View className="flex-row items-center gap-3">
      <Avatar name={memberName(t, member)} />
      <View className="flex-1">
        <Text variant="row">{memberName(t, member)}</Text>
        <Text variant="detail">{joinFacts(factOf(member), memberKind(t, member))}</Text>
      </View>
    </View>
  ),
});

const platesColumn = (t) => ({
  label: t('column.plates'),
  flex: 1.4,
  render: ({ plateNumbers }) =>
    plateNumbers.map((number) => <Plate small key={number} number={number} />),
});

const pillsColumn = (label, pillsOf) => ({
  label,
  flex: 2,
  render: (member) => <StandingPills pills={pillsOf(member)} />,
});

const flatOf = ({ unitLabel }) => unitLabel;

const allColumns = (t) => [
  personColumn(t, ({ user }) => user.phone && spacePhone(user.phone)),
  { label: t('flat.title'), flex: 1.3, render: flatOf },
  platesColumn(t),
  pillsColumn(t('column.subscription'), (member) => [subscriptionPill(t, member)]),
  pillsColumn(t('column.why'), (member) => reasonPills(t, member)),
];

const fewColumns = (t) => [
  personColumn(t, flatOf),
  platesColumn(t),
  pillsColumn(t('column.status'), (member) => standingPills(t, member)),
];

export function useMemberColumns() {
  const { t } = useTranslation('members');
  const columnsIn = useIsCramped(ROOM_FOR_ALL_COLUMNS) ? fewColumns : allColumns;
  return useMemo(() => columnsIn(t), [columnsIn, t]);
}
