import { GATE_LISTS } from '@ograda/shared/gate';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, EmptyState, PagedList, Plate } from '../../../components/ui';
import { useGateEntries } from '../api';
import { EntryReason } from './EntryReason';
import { EntryStep } from './EntryStep';
import { GateHealth } from './GateHealth';

export function GateLists({ associationId, gate }) {
  const { t } = useTranslation('gate');
  const { manual, counts } = gate;
  const firstWithWork = GATE_LISTS.find((name) => name !== 'ticked' && counts[name] > 0);
  const [list, setList] = useState(firstWithWork ?? 'to_add');
  const isInUse = (name) => counts[name] > 0 || list === name;
  // Ograda knows of other entries in a manual barrier only if it was once connected.
  const shown = { foreign: !manual || isInUse('foreign'), ticked: manual && isInUse('ticked') };
  const lists = GATE_LISTS.filter((name) => shown[name] ?? true);
  const entries = useGateEntries(associationId, list);
  // Rows outlast a change of list for a moment, and must keep their own list's buttons.
  const items = useMemo(
    () => entries.data?.items.map((entry) => ({ ...entry, id: entry.number, list })),
    [entries.data, list],
  );

  const plate = ({ number }) => <Plate number={number} />;
  const reason = (entry) => <EntryReason list={entry.list} entry={entry} />;
  const step = (entry) => (
    <EntryStep associationId={associationId} manual={manual} list={entry.list} entry={entry} />
  );
  const options = lists.map((value) => ({
    value,
    label: t(`${value}.chip`),
    count: counts[value],
  }));

  return (
    <PagedList
      query={entries}
      items={items}
      header={
        <>
          <GateHealth gate={gate} />
          <Chips scroll label={t('lists')} options={options} value={list} onChange={setList} />
        </>
      }
      empty={
        <EmptyState
          icon={CheckCheck}
          tone="good"
          title={t(`${list}.emptyTitle`)}
          text={t(`${list}.emptyText`)}
        />
      }
      columns={[
        { label: t('plate'), flex: 2.5, render: plate },
        { label: t('columns.reason'), flex: 3, render: reason },
        { label: t('columns.step'), flex: 3, render: step },
      ]}
      renderRow={(entry) => (
        <View className="gap-2.5 p-4">
          {plate(entry)}
          {reason(entry)}
          {step(entry)}
        </View>
      )}
    />
  );
}
