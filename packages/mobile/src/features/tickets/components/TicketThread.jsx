import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, QueryView, Skeleton, Text, useRefreshControl } from '../../../components/ui';
import { useMarkSeen } from '../../notifications/use-mark-seen';
import { useStayAtEnd } from '../use-stay-at-end';
import { ThreadEntry } from './ThreadEntry';
import { TicketSummary } from './TicketSummary';

// The thread opens at its end, so its first page is drawn whole.
const FIRST_PAGE = 50;

export function TicketThread({ ticket, messages, reader }) {
  const { t } = useTranslation('tickets');
  const refreshControl = useRefreshControl();
  const entries = [...(messages.data?.items ?? [])].reverse();
  const newest = entries.at(-1);
  const stayAtEnd = useStayAtEnd({ lastId: newest?.id, isOwn: newest?.senderId === reader.userId });
  useMarkSeen({ refId: ticket.id });

  const head = (
    <View className="gap-3 pt-1">
      <TicketSummary ticket={ticket} reader={reader} />
      {messages.hasNextPage && (
        <Button
          small
          variant="quiet"
          label={t('thread.earlier')}
          onPress={messages.fetchNextPage}
        />
      )}
    </View>
  );

  const nothingYet = (
    <View className="pt-3">
      <QueryView query={messages} skeleton={<Skeleton rows={1} />}>
        {() => (
          <Text variant="detail" className="px-4 text-center">
            {reader.isAdmin ? t('thread.noneYet') : t('thread.awaited')}
          </Text>
        )}
      </QueryView>
    </View>
  );

  return (
    <View role="log" aria-label={t('thread.label')} className="-mx-4 flex-1">
      <FlatList
        {...stayAtEnd}
        tabIndex={0}
        data={entries}
        renderItem={({ item, index }) => (
          <ThreadEntry entry={item} previous={entries[index - 1]} ticket={ticket} reader={reader} />
        )}
        initialNumToRender={FIRST_PAGE}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        ListHeaderComponent={head}
        ListEmptyComponent={nothingYet}
      />
    </View>
  );
}
