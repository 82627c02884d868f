import { TICKET_FILTERS } from '@ograda/shared/tickets';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chips,
  EmptyState,
  PagedList,
  PillLine,
  Screen,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { capitalise, formatNearDay, joinFacts } from '../../../lib/format';
import { useTicketCounts, useTickets } from '../api';
import { DeadlinePill, TicketStatusPill, UnreadPill } from './Pills';
import { TicketPicture, TicketRow } from './TicketRow';

const columnsIn = (t) => [
  {
    label: t('ticket'),
    flex: 3,
    render: (ticket) => (
      <View className="flex-row items-center gap-3">
        <TicketPicture path={ticket.thumbnailPaths[0]} />
        <View className="flex-1">
          <Text variant="row">{ticket.title}</Text>
          <Text variant="detail">{capitalise(formatNearDay(ticket.createdAt))}</Text>
        </View>
      </View>
    ),
  },
  {
    label: t('admin.from'),
    flex: 1.5,
    render: ({ author }) => (
      <View>
        <Text>{author.name}</Text>
        <Text variant="detail">{author.unitLabel}</Text>
      </View>
    ),
  },
  {
    label: t('admin.status'),
    flex: 2.3,
    render: (ticket) => (
      <PillLine>
        <TicketStatusPill ticket={ticket} />
        <DeadlinePill ticket={ticket} />
        <UnreadPill ticket={ticket} />
      </PillLine>
    ),
  },
];

function NoTickets({ status, onShowAll }) {
  const { t } = useTranslation('tickets');
  if (!status) {
    return <EmptyState icon={MessageCircle} title={t('empty.title')} text={t('admin.emptyText')} />;
  }
  const look =
    status === 'unanswered'
      ? { icon: CheckCheck, tone: 'good', title: t('admin.allAnswered') }
      : { icon: MessageCircle, title: t('admin.noneWithStatus') };
  return (
    <EmptyState {...look}>
      <Button variant="soft" label={t('admin.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

export function AllTickets({ initialStatus }) {
  const { t } = useTranslation('tickets');
  const { association } = useMembership();
  const [status, setStatus] = useState(TICKET_FILTERS.find((filter) => filter === initialStatus));
  const list = useTickets(association.id, { scope: 'all', status });
  const counts = useTicketCounts(association.id).data;

  const filters = [
    { value: undefined, label: t('all'), count: counts?.all },
    ...TICKET_FILTERS.map((value) => ({
      value,
      label: t(`filter.${value}`),
      count: counts?.[value],
    })),
  ];

  const header = (
    <>
      <Chips
        scroll
        label={t('admin.status')}
        options={filters}
        value={status}
        onChange={setStatus}
      />
      {counts?.unanswered > 0 && (
        <Text variant="detail" className="px-1">
          {t('deadline.law')}
        </Text>
      )}
    </>
  );

  const renderRow = (ticket) => (
    <TicketRow
      ticket={ticket}
      detail={[
        joinFacts(ticket.author.name, ticket.author.unitLabel),
        capitalise(formatNearDay(ticket.createdAt)),
      ].join('\n')}
    >
      <DeadlinePill ticket={ticket} />
    </TicketRow>
  );

  return (
    <Screen wide scroll={false} back="/admin" label={t('places.admin')} title={t('places.tickets')}>
      <PagedList
        query={list}
        header={header}
        empty={<NoTickets status={status} onShowAll={() => setStatus(undefined)} />}
        renderRow={renderRow}
        columns={columnsIn(t)}
        rowHref={({ id }) => `/tickets/${id}`}
      />
    </Screen>
  );
}
