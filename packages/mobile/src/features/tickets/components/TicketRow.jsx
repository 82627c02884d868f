import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { ApiImage, IconCircle, PillLine, Row } from '../../../components/ui';
import { TicketStatusPill, UnreadPill } from './Pills';

/** The first photo of a ticket (`path`) or a draft (`uri`), or an icon where there is none. */
export function TicketPicture({ path, uri }) {
  if (!path && !uri) return <IconCircle icon={MessageCircle} />;
  return (
    <View aria-hidden>
      <ApiImage path={path} uri={uri} className="h-11 w-11 rounded-field" />
    </View>
  );
}

/** Its children are further pills. */
export function TicketRow({ ticket, detail, children }) {
  return (
    <Row
      href={`/tickets/${ticket.id}`}
      leading={<TicketPicture path={ticket.thumbnailPaths[0]} />}
      title={ticket.title}
      detail={detail}
    >
      <PillLine>
        <TicketStatusPill ticket={ticket} />
        <UnreadPill ticket={ticket} />
        {children}
      </PillLine>
    </Row>
  );
}
