import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CallButton, EmptyState, PagedList, Section, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/format';
import { usePromiseToMove } from '../api';
import { RequestHeading } from './RequestHeading';

function Party({ part, person }) {
  return (
    <View className="flex-row items-center gap-3">
      <CallButton phone={person.phone} name={person.name} />
      <View className="flex-1">
        <Text variant="row">{person.name}</Text>
        <Text variant="detail">{joinFacts(part, person.unitLabel)}</Text>
      </View>
    </View>
  );
}

function Asker({ request }) {
  const { t } = useTranslation('move-requests');
  return <Party part={t('parts.asker')} person={request.asker} />;
}

function Keeper({ request: { keeper, plate } }) {
  const { t } = useTranslation('move-requests');
  if (keeper)
    return <Party part={t(keeper.isHost ? 'parts.host' : 'parts.owner')} person={keeper} />;
  return (
    <Button
      small
      variant="plain"
      className="max-w-full self-start"
      label={t('findSimilar')}
      href={`/admin/lookup?number=${plate}`}
    />
  );
}

/** The request and, for an admin who has got the driver on the phone, a way to pass that on. */
function Summary({ request }) {
  const { t } = useTranslation('move-requests');
  const promise = usePromiseToMove(request.id);
  const isOpen = request.status === 'waiting' || request.status === 'with_admins';
  return (
    <View className="gap-2.5">
      <RequestHeading request={request} />
      {isOpen && <Button small variant="soft" label={t('markComing')} onPress={promise.run} />}
    </View>
  );
}

const PARTS = Object.entries({ request: Summary, asker: Asker, keeper: Keeper });

export function AllRequests({ query, children }) {
  const { t } = useTranslation('move-requests');
  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <Section label={t('everyones')} />
        </>
      }
      empty={<EmptyState icon={TrafficCone} title={t('empty.title')} text={t('empty.text')} />}
      columns={PARTS.map(([name, Part]) => ({
        label: t(`columns.${name}`),
        render: (request) => <Part request={request} />,
      }))}
      renderRow={(request) => (
        <View className="gap-3 p-4">
          {PARTS.map(([name, Part]) => (
            <Part key={name} request={request} />
          ))}
        </View>
      )}
    />
  );
}
