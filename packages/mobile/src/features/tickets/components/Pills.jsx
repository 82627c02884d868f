import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/ui';

const URGENT_DAYS = 3;

export const TICKET_LOOKS = {
  open: { tone: 'neutral', icon: CircleDot },
  in_progress: { tone: 'waiting', icon: Clock },
  resolved: { tone: 'good', icon: Check },
  closed: { tone: 'neutral', icon: Lock },
};

export function TicketStatusPill({ ticket: { status } }) {
  const { t } = useTranslation('tickets');
  return <StatusPill {...TICKET_LOOKS[status]} label={t(`status.${status}`)} />;
}

export function UnreadPill({ ticket }) {
  const { t } = useTranslation('tickets');
  if (!ticket.hasUnreadReply) return null;
  return <StatusPill tone="accent" icon={MessageCircle} label={t('newReply')} />;
}

/** What is left of the time that the law gives for an answer. */
export function DeadlinePill({ ticket: { daysToAnswer: days } }) {
  const { t } = useTranslation('tickets');
  if (days === null) return null;
  if (days < 0) return <StatusPill tone="problem" label={t('deadline.late', { count: -days })} />;
  if (days === 0) return <StatusPill tone="problem" label={t('deadline.today')} />;
  return (
    <StatusPill
      tone={days <= URGENT_DAYS ? 'waiting' : 'accent'}
      icon={Hourglass}
      label={t('deadline.left', { count: days })}
    />
  );
}
