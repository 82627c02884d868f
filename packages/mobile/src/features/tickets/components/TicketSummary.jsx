import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CallButton,
  Card,
  PillLine,
  Row,
  RowGroup,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { Attachments } from './Attachments';
import { DeadlinePill, TicketStatusPill } from './Pills';
import { TicketStatusSheet } from './TicketStatusSheet';

const LONGEST_HEADING = 45;

/** The screen's header would cut a longer title short, so that one leads the summary instead. */
export const fitsHeader = (title) => title.length <= LONGEST_HEADING;

function Author({ ticket: { author, associationId, membershipId } }) {
  const { association } = useMembership();
  return (
    <RowGroup>
      <Row
        leading={<Avatar name={author.name} />}
        title={author.name}
        detail={author.unitLabel}
        href={associationId === association.id ? `/admin/members/${membershipId}` : undefined}
        trailing={author.phone && <CallButton phone={author.phone} name={author.name} />}
      />
    </RowGroup>
  );
}

/** What was reported, at the head of its thread. */
export function TicketSummary({ ticket, reader }) {
  const { t } = useTranslation('tickets');
  const [changingStatus, setChangingStatus] = useState(false);
  const photos = ticket.photoPaths.map((path, index) => ({
    path,
    thumbnailPath: ticket.thumbnailPaths[index],
  }));

  return (
    <>
      {reader.isAdmin && reader.userId !== ticket.authorId && <Author ticket={ticket} />}
      <Card className="gap-3">
        <PillLine>
          <TicketStatusPill ticket={ticket} />
          {reader.isAdmin && <DeadlinePill ticket={ticket} />}
        </PillLine>
        {!fitsHeader(ticket.title) && (
          <Text selectable variant="row">
            {ticket.title}
          </Text>
        )}
        <Text selectable>{ticket.description}</Text>
        <Attachments photos={photos} place={ticket} />
        {reader.isAdmin && (
          <Button
            small
            variant="soft"
            label={t('admin.changeStatus')}
            onPress={() => setChangingStatus(true)}
          />
        )}
      </Card>
      {changingStatus && (
        <TicketStatusSheet ticket={ticket} onClose={() => setChangingStatus(false)} />
      )}
    </>
  );
}
