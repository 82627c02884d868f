import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Fence from 'lucide-react-native/icons/fence';
import FileCheck from 'lucide-react-native/icons/file-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

const ticket = { icon: MessageCircle, href: ({ refId }) => `/tickets/${refId}` };

const subscription = {
  icon: CalendarClock,
  href: ({ refId, associationId }) => (refId === associationId ? '/admin/billing' : '/parking'),
};

export const KINDS = {
  doc_decided: { icon: FileCheck, href: () => '/documents' },
  doc_new: { icon: FileCheck, href: ({ refId }) => `/admin/members/${refId}` },
  membership: { icon: Users, href: () => '/' },
  plate_state: { icon: CarFront, href: () => '/parking' },
  pass: { icon: Ticket, href: ({ refId }) => `/passes/${refId}` },
  gate: { icon: Fence, href: () => '/admin/gate' },
  sub_expiring: subscription,
  sub_expired: subscription,
  payment: {
    icon: Wallet,
    // A resident is told of a collective payment, but may not open it.
    href: ({ refId, associationId }) =>
      refId === associationId ? '/parking' : `/payments/${refId}`,
  },
  transfer_waiting: { icon: Wallet, href: () => '/admin/billing' },
  iban_changed: { icon: Landmark, href: () => '/admin/association' },
  ticket_new: ticket,
  ticket_reply: ticket,
  ticket_status: ticket,
  announcement: { icon: Megaphone, href: () => '/announcements' },
  move_request: { icon: TrafficCone, href: () => '/move-requests' },
};

/** A notification's icon and screen. The API may be newer than the app, and know more kinds. */
export const lookUpKind = ({ kind }) => KINDS[kind] ?? { icon: Bell, href: () => '/' };
