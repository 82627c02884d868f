import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconCircle, PagedList, Text } from '../../../components/ui';
import { capitalise, formatMoment } from '../../../lib/format';
import { useAssociationHistory } from '../api';
import { HistoryEntryRow, hrefOfEntry, iconOfEntry } from './HistoryEntries';

const renderRow = (entry) => <HistoryEntryRow namesMember entry={entry} />;

const columnsIn = (t) => [
  {
    label: t('column.what'),
    flex: 3,
    render: (entry) => (
      <View className="flex-row items-center gap-3">
        <IconCircle icon={iconOfEntry(entry)} />
        <Text variant="row" className="flex-1">
          {entry.text}
        </Text>
      </View>
    ),
  },
  {
    label: t('members:column.member'),
    flex: 1.45,
    render: ({ membershipId, memberName }) => membershipId && (memberName ?? t('members:nameless')),
  },
  {
    label: t('column.who'),
    flex: 2,
    render: ({ actorId, actorName }) =>
      actorId ? (actorName ?? t('members:nameless')) : capitalise(t('automatic')),
  },
  {
    label: t('column.when'),
    flex: 1.2,
    render: ({ createdAt }) => capitalise(formatMoment(createdAt)),
  },
];

export function HistoryList({ associationId }) {
  const { t } = useTranslation('history');
  return (
    <PagedList
      query={useAssociationHistory(associationId)}
      empty={<EmptyState icon={History} title={t('empty.title')} text={t('empty.text')} />}
      renderRow={renderRow}
      columns={useMemo(() => columnsIn(t), [t])}
      rowHref={hrefOfEntry}
    />
  );
}
