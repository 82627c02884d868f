import Megaphone from 'lucide-react-native/icons/megaphone';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoMembership } from '../../../components/MembersOnly';
import { Brand, Button, QueryView, Row, RowGroup, Screen, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useUser } from '../../../lib/session';
import { useIsWide } from '../../../theme';
import { Bell } from '../../notifications/components/Bell';
import { PermissionOffer } from '../../notifications/components/Permission';
import { greeting, mostUrgent } from '../facts';
import { AssociationPicker } from './AssociationPicker';
import { AdminCard, CarInTheWay, LatestAnnouncement, ResidentCards } from './Cards';

function Headline({ fact }) {
  const { t } = useTranslation('home');
  const user = useUser();
  return (
    <View className="px-1 py-1">
      <Text variant="headline" role="heading" aria-level={1}>
        {greeting(t, user)}
      </Text>
      <Text variant="lead">{fact}</Text>
    </View>
  );
}

function MemberHome() {
  const { t } = useTranslation('home');
  const { membership, isApproved, view } = useMembership();
  const { moveRequest, announcement, documentStatus } = membership.home;

  return (
    <>
      {!useIsWide() && <AssociationPicker />}
      <Headline fact={mostUrgent(t, membership, view)} />
      {moveRequest && <CarInTheWay request={moveRequest} />}
      {!isApproved && documentStatus !== 'pending' && (
        <Button label={t('access.upload')} href="/documents" />
      )}
      <ResidentCards membership={membership} />
      {view === 'admin' && <AdminCard membership={membership} />}
      {announcement && <LatestAnnouncement announcement={announcement} />}
      {isApproved && (
        <RowGroup>
          <Row href="/move-requests" icon={TrafficCone} title={t('blocked')} />
          {!announcement && (
            <Row href="/announcements" icon={Megaphone} title={t('announcements')} />
          )}
        </RowGroup>
      )}
      {documentStatus === 'pending' && <PermissionOffer />}
    </>
  );
}

export function Home() {
  const { t } = useTranslation('home');
  const { query, membership } = useMembership();

  // On a laptop the sidebar holds the mark, the bell and the picker.
  const header = !useIsWide() && (
    <View className="flex-row items-center justify-between px-1">
      <Brand />
      <Bell />
    </View>
  );

  const firstSteps = (
    <>
      <Headline fact={t('fact.noMembership')} />
      <NoMembership />
    </>
  );

  return (
    <Screen title={t('places.home')} header={header}>
      <QueryView query={query}>{() => (membership ? <MemberHome /> : firstSteps)}</QueryView>
    </Screen>
  );
}
