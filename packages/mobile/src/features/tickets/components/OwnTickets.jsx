import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MembersOnly, NoMembership } from '../../../components/MembersOnly';
import { Button, CallButton, EmptyState, PagedList, Screen, Section } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { capitalise, formatNearDay } from '../../../lib/format';
import { useTickets } from '../api';
import { useDrafts } from '../drafts/queue';
import { DraftList } from './DraftList';
import { TicketRow } from './TicketRow';

function NotApprovedYet() {
  const { t } = useTranslation('tickets');
  const { membership, association } = useMembership();
  const { contactPhone } = association;

  return (
    <EmptyState
      icon={Lock}
      title={t('pending.title')}
      text={contactPhone ? `${t('pending.text')} ${t('pending.call')}` : t('pending.text')}
    >
      {membership.home.documentStatus !== 'pending' && (
        <Button label={t('access.upload')} href="/documents" />
      )}
      <CallButton phone={contactPhone} label={t('access.callAdmin')} />
    </EmptyState>
  );
}

function TicketsHere({ drafts }) {
  const { t } = useTranslation('tickets');
  const { association, isApproved } = useMembership();
  const list = useTickets(association.id);
  const sent = list.data?.items ?? [];
  // A draft whose answer was lost is in the list already.
  const unsent = drafts.filter((draft) => !sent.some(({ id }) => id === draft.id));
  const hasDrafts = unsent.length > 0;

  const header = (hasDrafts || !isApproved) && (
    <>
      {!isApproved && <NotApprovedYet />}
      {hasDrafts && <DraftList drafts={unsent} />}
      {hasDrafts && sent.length > 0 && <Section label={t('sentOnes')} />}
    </>
  );

  return (
    <Screen
      scroll={false}
      label={association.name}
      title={t('places.tickets')}
      footer={isApproved && <Button icon={Plus} label={t('new')} href="/tickets/new" />}
    >
      <PagedList
        query={list}
        header={header}
        empty={
          !header && (
            <EmptyState icon={MessageCircle} title={t('empty.title')} text={t('empty.text')} />
          )
        }
        renderRow={(ticket) => (
          <TicketRow ticket={ticket} detail={capitalise(formatNearDay(ticket.createdAt))} />
        )}
      />
    </Screen>
  );
}

/** A draft for an association that the user has left shows wherever they are now. */
export function OwnTickets() {
  const { t } = useTranslation();
  const { query, memberships, membership } = useMembership();
  const others = memberships.filter((other) => other !== membership);
  const drafts = useDrafts().filter(
    (draft) => !others.some(({ associationId }) => associationId === draft.associationId),
  );

  if (!membership && drafts.length > 0) {
    return (
      <Screen title={t('places.tickets')}>
        <DraftList drafts={drafts} />
        {query.data && <NoMembership />}
      </Screen>
    );
  }
  return (
    <MembersOnly title={t('places.tickets')}>
      <TicketsHere drafts={drafts} />
    </MembersOnly>
  );
}
