import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { capitalise, formatNearDay, formatTime, joinFacts } from '../../../lib/format';

function Words({ entry, ticket, isOwn }) {
  const { t } = useTranslation('tickets');
  const sender =
    entry.senderId === ticket.authorId
      ? ticket.author.name
      : joinFacts(t('thread.administration'), entry.senderName);

  return (
    <Card
      flush
      dark={isOwn}
      className={`max-w-[85%] px-4 py-2.5 ${isOwn ? 'self-end' : 'self-start'}`}
    >
      {!isOwn && (
        <Text variant="strong" tone="accent">
          {sender}
        </Text>
      )}
      <Text selectable>{entry.body}</Text>
      <Text variant="detail" className="text-right">
        {formatTime(entry.createdAt)}
      </Text>
    </Card>
  );
}

/** A message or a change of status, under its day if the `previous` entry had another. */
export function ThreadEntry({ entry, previous, ticket, reader }) {
  const { t } = useTranslation('tickets');
  const day = formatNearDay(entry.createdAt);
  const isNewDay = !previous || formatNearDay(previous.createdAt) !== day;
  const note = joinFacts(isNewDay && day, entry.status && t(`marked.${entry.status}`));

  return (
    <View className="gap-2 pt-2">
      {note ? (
        <Text variant="detail" className="py-1 text-center">
          {capitalise(note)}
        </Text>
      ) : null}
      {entry.body !== null && (
        <Words entry={entry} ticket={ticket} isOwn={entry.senderId === reader.userId} />
      )}
    </View>
  );
}
