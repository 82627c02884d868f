import { isOpenPass } from '@ograda/shared/passes';
import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, EmptyState, PagedList, Screen, SearchBox, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/format';
import { usePasses } from '../api';
import { formatHours } from '../hours';
import { EndPassButton } from './EndPassButton';
import { GuestAndPlate, PassRow } from './PassRow';
import { PassStatus } from './PassStatus';

const FILTERS = ['active', 'scheduled', 'ended'];

const columnsIn = (t) => [
  { label: t('columns.guest'), flex: 4, render: (pass) => <GuestAndPlate pass={pass} /> },
  {
    label: t('host'),
    flex: 4,
    render: ({ issuer }) => (
      <View>
        <Text>{issuer.name ?? t('formerMember')}</Text>
        <Text variant="detail">{issuer.unitLabel}</Text>
      </View>
    ),
  },
  {
    label: t('columns.hours'),
    flex: 4,
    render: (pass) => <Text variant="detail">{formatHours(pass)}</Text>,
  },
  {
    label: t('columns.status'),
    flex: 5.5,
    render: (pass) => (
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-40">
          <PassStatus pass={pass} />
        </View>
        {isOpenPass(pass) && <EndPassButton small variant="plain" pass={pass} />}
      </View>
    ),
  },
];

export function AllPasses() {
  const { t } = useTranslation('passes');
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState();
  const passes = usePasses({ scope: 'all', filter, q: q || undefined });
  const [icon, why] = q || filter ? [SearchX, 'noMatch'] : [Ticket, 'noneYet'];

  return (
    <Screen wide back="/admin" scroll={false} label={t('places.admin')} title={t('places.passes')}>
      <PagedList
        query={passes}
        header={
          <>
            <SearchBox label={t('search')} onSearch={setQ} />
            <Chips
              scroll
              label={t('columns.status')}
              options={[
                { value: undefined, label: t('all') },
                ...FILTERS.map((value) => ({ value, label: t(`filters.${value}`) })),
              ]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={<EmptyState icon={icon} title={t(`${why}.title`)} text={t(`${why}.text`)} />}
        columns={columnsIn(t)}
        rowHref={({ id }) => `/passes/${id}`}
        renderRow={(pass) => (
          <PassRow
            pass={pass}
            note={joinFacts(pass.issuer.name, pass.issuer.unitLabel)}
            trailing={isOpenPass(pass) && <EndPassButton round pass={pass} />}
          />
        )}
      />
    </Screen>
  );
}
