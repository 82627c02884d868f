import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, EmptyState, IconButton, PagedList, Screen } from '../../../components/ui';
import { toastDone } from '../../../lib/toast';
import { useIsWide } from '../../../theme';
import { useCredits, useSettleStatement } from '../api';
import { CREDIT_GROUPS, groupCredits } from '../credits';
import { creditColumns, CreditRow } from './CreditRow';
import { CreditSheet } from './CreditSheet';
import { StatementSummary } from './StatementSummary';

function Unreadable({ error: { fields, line, value }, children }) {
  const { t } = useTranslation('statements');
  const text = t([`problems.${fields?.file}`, 'errors.statement_unreadable'], { line, value });
  return (
    <EmptyState icon={FileX} tone="problem" title={t('unreadable')} text={text}>
      {children}
    </EmptyState>
  );
}

export function StatementCredits({ heading, statement, onChooseFile }) {
  const { t } = useTranslation('statements');
  const isWide = useIsWide();
  const [chosenGroup, setGroup] = useState('all');
  const [leftOutIds, setLeftOutIds] = useState([]);
  const [openId, setOpenId] = useState(null);

  const query = useCredits(statement);
  const groups = useMemo(
    () => groupCredits(query.data?.items ?? [], leftOutIds),
    [query.data, leftOutIds],
  );
  const settle = useSettleStatement(statement, {
    onSuccess({ settled }) {
      setGroup('unclear');
      toastDone(settled > 0 ? t('confirmed', { count: settled }) : t('checked'));
    },
  });

  const chooseAnother = <Button label={t('chooseAnother')} onPress={onChooseFile} />;
  if (query.error?.code === 'statement_unreadable') {
    return (
      <Screen {...heading} refresh={false}>
        <Unreadable error={query.error}>{chooseAnother}</Unreadable>
      </Screen>
    );
  }

  const count = groups.ready.length;
  const confirm = (count > 0 || groups.settled.some(({ linked }) => !linked)) && (
    <Button
      variant={isWide ? 'plain' : 'accent'}
      label={count > 0 ? t('confirm', { count }) : t('markChecked')}
      busy={settle.isPending}
      onPress={() => settle.run({ except: leftOutIds.join() })}
    />
  );

  const group = groups[chosenGroup].length > 0 ? chosenGroup : 'all';
  const filters = ['all', ...CREDIT_GROUPS]
    .map((value) => ({ value, label: t(`groups.${value}`), count: groups[value].length }))
    .filter((filter) => filter.count > 0);
  const header = groups.all.length > 0 && (
    <>
      <StatementSummary groups={groups}>{isWide && confirm}</StatementSummary>
      {filters.length > 2 && (
        <Chips
          scroll
          label={t('groups.label')}
          options={filters}
          value={group}
          onChange={setGroup}
        />
      )}
    </>
  );

  function toggleOpenCredit() {
    setLeftOutIds((ids) =>
      ids.includes(openId) ? ids.filter((id) => id !== openId) : [...ids, openId],
    );
    setOpenId(null);
  }

  return (
    <Screen
      {...heading}
      wide
      scroll={false}
      actions={
        header && <IconButton icon={FileUp} label={t('chooseAnother')} onPress={onChooseFile} />
      }
      footer={!isWide && confirm}
    >
      <PagedList
        query={query}
        items={groups[group]}
        header={header}
        columns={creditColumns(t)}
        onRowPress={({ id }) => setOpenId(id)}
        renderRow={(credit) => <CreditRow credit={credit} onPress={() => setOpenId(credit.id)} />}
        empty={
          <EmptyState icon={Inbox} title={t('noCredits')} text={t('noCreditsText')}>
            {chooseAnother}
          </EmptyState>
        }
      />
      {openId !== null && (
        <CreditSheet
          statement={statement}
          credit={groups.all[openId]}
          onToggle={toggleOpenCredit}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
