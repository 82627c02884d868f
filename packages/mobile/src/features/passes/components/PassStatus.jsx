import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { PillLine, StatusPill, useSurface } from '../../../components/ui';
import { useUser } from '../../../lib/session';
import { GateLabel } from '../../gate/components/GateLabel';

// Green is kept for the gate's own word that it will open.
const LOOKS = {
  active: { tone: 'accent', icon: Ticket },
  scheduled: { tone: 'neutral', icon: CalendarClock },
  expired: { tone: 'neutral', icon: Hourglass },
  cancelled: { tone: 'neutral', icon: X },
  revoked: { tone: 'problem', icon: Ban },
};

/** A pass's status and, while it is due at the gate, the gate's label. */
export function PassStatus({ pass }) {
  const { t } = useTranslation('passes');
  const isOwn = useUser()?.id === pass.issuerId;
  const status = pass.revokedBy === 'issuer' ? 'cancelled' : pass.status;
  // In the dark, the soft accent is the dark card's own colour.
  const standOut = useSurface() === 'night' && status === 'active' && { tone: 'brand' };
  return (
    <PillLine>
      <StatusPill {...LOOKS[status]} {...standOut} label={t(`statuses.${status}`)} />
      {pass.gateState && <GateLabel state={pass.gateState} isOwn={isOwn} />}
    </PillLine>
  );
}
