import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { capitalise, formatMoment, joinFacts } from '../../../lib/format';
import { lookUpKind } from '../kinds';

const UnreadDot = () => <View className="h-2.5 w-2.5 rounded-full bg-accent" />;

export function NotificationRow({ notification, namesAssociation, onOpen }) {
  const { t } = useTranslation('notifications');
  const { title, text, associationName, createdAt, readAt } = notification;
  const caption = joinFacts(
    capitalise(formatMoment(createdAt)),
    namesAssociation && associationName,
  );

  return (
    <Row
      aria-label={joinFacts(!readAt && t('unread'), title, text, caption)}
      icon={lookUpKind(notification).icon}
      tone={readAt ? 'neutral' : 'accent'}
      caption={caption}
      title={title}
      mark={readAt ? null : UnreadDot}
      onPress={() => onOpen(notification)}
    >
      <Text variant="detail" tone={readAt ? 'muted' : 'ink'}>
        {text}
      </Text>
    </Row>
  );
}
