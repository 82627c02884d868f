import Building2 from 'lucide-react-native/icons/building-2';
import CarFront from 'lucide-react-native/icons/car-front';
import Fence from 'lucide-react-native/icons/fence';
import FileCheck from 'lucide-react-native/icons/file-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Row, RowGroup, Section, Skeleton } from '../../../components/ui';
import { capitalise, formatMoment, joinFacts } from '../../../lib/format';
import { useMembershipHistory } from '../api';

/** By the first word of an entry's `action`. */
const ICONS = {
  announcement: Megaphone,
  association: Building2,
  gate: Fence,
  invite: QrCode,
  made: ShieldCheck,
  pass: Ticket,
  payment: Wallet,
  plate: CarFront,
  proof: FileCheck,
  setting: Settings,
  ticket: MessageCircle,
};

export const iconOfEntry = ({ action }) => ICONS[action.split('_')[0]] ?? User;

export const hrefOfEntry = ({ membershipId }) => membershipId && `/admin/members/${membershipId}`;

/** What was done, when and by whom. With `namesMember` it also says to whom, and leads to them. */
export function HistoryEntryRow({ entry, namesMember }) {
  const { t } = useTranslation('history');
  const { text, actorId, actorName, membershipId, memberName, createdAt } = entry;
  const actor = actorId ? t('by', { name: actorName ?? t('members:nameless') }) : t('automatic');
  const member = namesMember &&
    membershipId && {
      caption: memberName ?? t('members:nameless'),
      href: hrefOfEntry(entry),
    };
  const isOwnDoing = member && actorId === entry.memberUserId;

  return (
    <Row
      icon={iconOfEntry(entry)}
      title={text}
      detail={joinFacts(capitalise(formatMoment(createdAt)), !isOwnDoing && actor)}
      {...member}
    />
  );
}

export function MemberHistory({ member }) {
  const { t } = useTranslation('history');
  const query = useMembershipHistory(member.id);

  if (query.data?.items.length === 0) return null;
  return (
    <Section label={t('title')}>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((entry) => (
              <HistoryEntryRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button small variant="quiet" label={t('showMore')} onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
