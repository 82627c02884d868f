import { spacePhone } from '@ograda/shared/accounts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, PersonCell, Plate } from '../../../components/ui';
import { joinFacts } from '../../../lib/format';
import { useIsCramped } from '../../../theme';
import {
  briefReasonPills,
  memberKind,
  memberName,
  standingPills,
  subscriptionPill,
} from '../standing';
import { StandingPills } from './MemberRows';

const ROOM_FOR_ALL_COLUMNS = 1200;

// A number stays on one line.
const phoneOf = ({ user }) => user.phone && spacePhone(user.phone).replaceAll(' ', '\u00A0');

const personColumn = (t) => ({
  label: t('column.member'),
  flex: 3,
  render: (member) => (
    <PersonCell
      name={memberName(t, member)}
      detail={joinFacts(member.unitLabel, phoneOf(member), memberKind(t, member))}
    />
  ),
});

const platesColumn = (t) => ({
  label: t('column.plates'),
  flex: 1.65,
  render: ({ plateNumbers }) =>
    plateNumbers.map((number) => <Plate small key={number} number={number} />),
});

const pillsColumn = (label, flex, pillsOf) => ({
  label,
  flex,
  render: (member) => <StandingPills pills={pillsOf(member)} />,
});

const callColumn = (t) => ({
  label: t('phone'),
  flex: 1.1,
  render: (member) => <CallButton phone={member.user.phone} name={memberName(t, member)} />,
});

const allColumns = (t) => [
  personColumn(t),
  platesColumn(t),
  pillsColumn(t('column.subscription'), 2.7, (member) => [subscriptionPill(t, member)]),
  pillsColumn(t('column.why'), 2.1, (member) => briefReasonPills(t, member)),
  callColumn(t),
];

const fewColumns = (t) => [
  personColumn(t),
  platesColumn(t),
  pillsColumn(t('column.status'), 2.4, (member) => standingPills(t, member)),
  callColumn(t),
];

export function useMemberColumns() {
  const { t } = useTranslation('members');
  const columnsIn = useIsCramped(ROOM_FOR_ALL_COLUMNS) ? fewColumns : allColumns;
  return useMemo(() => columnsIn(t), [columnsIn, t]);
}
