import { isOpenPass } from '@ograda/shared/passes';
import { spacePlate } from '@ograda/shared/plates';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Plate,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { shareMessage } from '../../../lib/share';
import { usePass } from '../api';
import { formatRomanianMoment } from '../hours';
import { EndPassButton } from './EndPassButton';
import { HostAdvice } from './HostAdvice';
import { MomentRow } from './MomentRow';
import { PassStatus } from './PassStatus';

function Pass({ pass, membership }) {
  const { t } = useTranslation('passes');
  const { association } = membership;
  const isOwn = pass.issuerId === membership.userId;

  const share = () =>
    shareMessage(
      t('message', {
        name: pass.guestName,
        association: association.name,
        address: association.complexAddress,
        plate: spacePlate(pass.plate),
        from: formatRomanianMoment(pass.startsAt),
        until: formatRomanianMoment(pass.endsAt),
      }),
    );

  return (
    <>
      <Card dark={isOpenPass(pass)} className="gap-4">
        <View>
          <Text variant="title">{pass.guestName ?? t('formerGuest')}</Text>
          <Text variant="detail">{pass.plate ? association.complexAddress : t('forgotten')}</Text>
        </View>
        {pass.plate && <Plate number={pass.plate} />}
        <PassStatus pass={pass} />
      </Card>
      {isOwn && <HostAdvice pass={pass} association={association} />}
      <RowGroup>
        <MomentRow pass={pass} edge="startsAt" />
        <MomentRow pass={pass} edge="endsAt" />
        {!isOwn && (
          <Row
            href={`/admin/members/${pass.membershipId}`}
            leading={<Avatar name={pass.issuer.name} />}
            caption={t('host')}
            title={pass.issuer.name ?? t('formerMember')}
            detail={pass.issuer.unitLabel}
          />
        )}
      </RowGroup>
      {isOpenPass(pass) && (
        <>
          {isOwn && <Button icon={Share2} label={t('shareWithGuest')} onPress={share} />}
          <EndPassButton pass={pass} />
        </>
      )}
    </>
  );
}

export function PassDetail({ id }) {
  const { t } = useTranslation('passes');
  const { membership: current, membershipIn } = useMembership();
  const query = usePass(id);
  const membership = membershipIn(query.data?.associationId) ?? current;

  return (
    <Screen back="/guests" label={membership.association.name} title={t('pass')}>
      <QueryView query={query}>{(pass) => <Pass pass={pass} membership={membership} />}</QueryView>
    </Screen>
  );
}
