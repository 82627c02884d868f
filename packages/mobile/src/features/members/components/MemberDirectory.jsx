import { MEMBER_FILTERS } from '@ograda/shared/memberships';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchBox,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useIsCramped, useIsWide } from '../../../theme';
import { useAssociationSummary } from '../../admin/api';
import { shareMemberSheet, useMemberDirectory } from '../api';
import { EnterMemberSheet } from './EnteredMember';
import { useMemberColumns } from './MemberColumns';
import { DirectoryRow, memberHref } from './MemberRows';

const setFilter = (filter) => router.setParams({ filter });

const renderRow = (member) => <DirectoryRow member={member} />;

const WordedAction = (props) => <Button small variant="plain" {...props} />;

function Nobody({ filter, search }) {
  const { t } = useTranslation('members');
  const [icon, title, text] = search
    ? [SearchX, t('empty.noMatch', { search }), t('empty.searchHint')]
    : [Users, t('empty.title'), filter && t(`empty.${filter}`)];
  return (
    <EmptyState icon={icon} tone="neutral" title={title} text={text}>
      {filter && <Button variant="soft" label={t('empty.showAll')} onPress={setFilter} />}
    </EmptyState>
  );
}

function FirstInvitation() {
  const { t } = useTranslation('members');
  return (
    <EmptyState icon={Users} title={t('alone.title')} text={t('alone.text')}>
      <Button label={t('invite:title')} href="/admin/invite" />
    </EmptyState>
  );
}

export function MemberDirectory() {
  const { t } = useTranslation('members');
  const { association } = useMembership();
  const params = useLocalSearchParams();
  const filter = MEMBER_FILTERS.find((known) => known === params.filter);
  const [search, setSearch] = useState('');
  const [isEntering, setEntering] = useState(false);
  const counts = useAssociationSummary(association.id).data?.members;
  const query = useMemberDirectory(association.id, { filter, q: search });
  const columns = useMemberColumns();
  const isCramped = useIsCramped();
  const Action = useIsWide() ? WordedAction : IconButton;

  const filters = [
    { value: undefined, label: t('all'), count: counts?.all },
    ...MEMBER_FILTERS.map((value) => ({
      value,
      label: t(`filter.${value}`),
      count: counts?.[value],
    })),
  ];
  const exportAll = () =>
    shareMemberSheet(association.id, `${t('places.members')} ${association.name}`);
  const entering = { icon: UserPlus, label: t('enter.action'), onPress: () => setEntering(true) };
  const actions = (
    <>
      <Action icon={Download} label={t('export')} onPress={exportAll} />
      {!isCramped && <Action {...entering} />}
    </>
  );

  return (
    <Screen
      wide
      back="/admin"
      scroll={false}
      label={t('places.admin')}
      title={t('places.members')}
      actions={actions}
    >
      <PagedList
        query={query}
        renderRow={renderRow}
        columns={columns}
        rowHref={memberHref}
        header={
          <>
            {isCramped && <WordedAction {...entering} />}
            <SearchBox label={t('search')} onSearch={setSearch} />
            <Chips
              scroll
              label={t('filter.label')}
              options={filters}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={<Nobody filter={filter} search={search} />}
        footer={counts?.all === 1 && !filter && !search && <FirstInvitation />}
      />
      {isEntering && (
        <EnterMemberSheet associationId={association.id} onClose={() => setEntering(false)} />
      )}
    </Screen>
  );
}
