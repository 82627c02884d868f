import CarFront from 'lucide-react-native/icons/car-front';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

export const TAB_PLACES = [
  { name: 'home', href: '/', icon: House },
  { name: 'parking', href: '/parking', icon: CarFront },
  { name: 'guests', href: '/guests', icon: Users },
  { name: 'tickets', href: '/tickets', icon: MessageCircle },
  { name: 'settings', href: '/settings', icon: Settings },
];

export const ADMIN_PLACES = [
  { name: 'overview', href: '/admin', icon: LayoutGrid },
  { name: 'members', href: '/admin/members', icon: Users },
  { name: 'passes', href: '/admin/passes', icon: Ticket },
  { name: 'tickets', href: '/admin/tickets', icon: MessageCircle },
  { name: 'billing', href: '/admin/billing', icon: Wallet },
  { name: 'gate', href: '/admin/gate', icon: Fence },
  { name: 'invite', href: '/admin/invite', icon: QrCode },
];

/** The innermost of `places` that holds this path, or else Home. */
export const placeAt = (path, places) =>
  places.findLast(({ href }) => `${path}/`.startsWith(`${href}/`)) ?? TAB_PLACES[0];

/** The tabs lie under every other screen, so a link to one closes what is over them. */
export const wayToTabs = (segments) => (segments.includes('(tabs)') ? 'navigate' : 'dismissTo');
