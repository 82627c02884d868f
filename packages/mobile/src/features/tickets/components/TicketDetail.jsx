import { newMessageSchema } from '@ograda/shared/tickets';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button, hasAnswer, Notice, QueryView, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { formatDay, joinFacts } from '../../../lib/format';
import { useSchemaForm } from '../../../lib/writes';
import { useSetTicketStatus, useTicket, useTicketMessages } from '../api';
import { ReplyBox } from './ReplyBox';
import { fitsHeader } from './TicketSummary';
import { TicketThread } from './TicketThread';

/** How the user stands in the ticket's association, which a link may not have switched to. */
function useReader(ticket) {
  const own = useMembership().membershipIn(ticket?.associationId);
  return {
    userId: own?.userId,
    isAdmin: own?.role === 'admin',
    isPending: own?.status === 'pending',
  };
}

function ClosedNotice({ ticket, reader }) {
  const { t } = useTranslation('tickets');
  const change = useSetTicketStatus(ticket.id);
  const [text, action] = reader.isAdmin
    ? [t('admin.closed'), { label: t('admin.reopen'), onPress: () => change.run('open') }]
    : [t('errors.ticket_closed'), { label: t('new'), href: '/tickets/new' }];

  return (
    <Notice tone="neutral" icon={Lock} text={text}>
      <Button small variant="plain" {...action} />
    </Notice>
  );
}

export function TicketDetail({ id }) {
  const { t } = useTranslation('tickets');
  const { view } = useMembership();
  const query = useTicket(id);
  const messages = useTicketMessages(id);
  const ticket = hasAnswer(query) ? query.data : null;
  const reader = useReader(ticket);
  const form = useSchemaForm(newMessageSchema, { body: '' }, { reValidateMode: 'onSubmit' });
  const { isDirty } = form.formState;
  const isClosed = ticket?.status === 'closed';
  const isTitled = ticket && fitsHeader(ticket.title);

  // A message that was being typed when the ticket was closed stays in view.
  const footer = reader.isPending ? (
    <Notice tone="neutral" icon={Lock} text={t('pending.text')} />
  ) : (
    <>
      {isClosed && <ClosedNotice ticket={ticket} reader={reader} />}
      {(!isClosed || isDirty) && <ReplyBox ticket={ticket} form={form} />}
    </>
  );

  return (
    <Screen
      back={view === 'admin' ? '/admin/tickets' : '/tickets'}
      dirty={isDirty}
      scroll={!ticket}
      label={ticket && joinFacts(isTitled && t('ticket'), formatDay(ticket.createdAt))}
      title={isTitled ? ticket.title : t('ticket')}
      footer={ticket && footer}
    >
      <QueryView query={query}>
        {() => <TicketThread ticket={ticket} messages={messages} reader={reader} />}
      </QueryView>
    </Screen>
  );
}
