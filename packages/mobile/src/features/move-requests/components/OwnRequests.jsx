import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallAdminButton, PagedList, Section, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { waitsForUser } from './CarsToMove';
import { RequestHeading } from './RequestHeading';

function OwnRequest({ request, isLatest }) {
  const { t } = useTranslation('move-requests');
  const { association } = useMembership();
  const { side, status, createdAt } = request;
  const isStuck = isLatest && isToday(createdAt) && status !== 'on_my_way';

  return (
    <View aria-live={isLatest ? 'polite' : undefined} className="gap-2.5 p-4">
      <RequestHeading request={request} />
      {side !== 'asker' && <Text variant="detail">{t('youWereAsked')}</Text>}
      {isStuck && (
        <>
          <Text>{t(`advice.${status}`)}</Text>
          <CallAdminButton small association={association} />
        </>
      )}
    </View>
  );
}

export function OwnRequests({ query, children }) {
  const { t } = useTranslation('move-requests');
  const items = query.data?.items.filter((request) => !waitsForUser(request));
  const latest = items?.find(({ side }) => side === 'asker');

  return (
    <PagedList
      query={query}
      items={items}
      header={
        <>
          {children}
          {items?.length > 0 && <Section label={t('yours')} />}
        </>
      }
      renderRow={(request) => <OwnRequest request={request} isLatest={request === latest} />}
    />
  );
}
