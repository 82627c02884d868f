import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CarFront from 'lucide-react-native/icons/car-front';
import FileCheck from 'lucide-react-native/icons/file-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, IconCircle, Plate, Row, RowGroup, Text } from '../../../components/ui';
import { formatDaysAgo, joinFacts } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { useIsCramped } from '../../../theme';
import { usePromiseToMove } from '../../move-requests/api';
import { adminLine, cardLines } from '../facts';

const ICONS = { parking: CarFront, guests: Users, tickets: MessageCircle, documents: FileCheck };

export function ResidentCards({ membership }) {
  const { t } = useTranslation('home');
  const basis = useIsCramped(300) ? 'basis-full' : 'basis-2/5';

  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(cardLines(t, membership)).map(([place, line]) => (
        <Card key={place} href={`/${place}`} className={`grow ${basis}`}>
          <View className="flex-row items-start justify-between pb-4">
            <IconCircle
              icon={ICONS[place]}
              tone={place === 'documents' && membership.status === 'pending' ? 'brand' : 'neutral'}
            />
            <Icon icon={ArrowUpRight} tone="muted" />
          </View>
          <Text variant="row">{t(`places.${place}`)}</Text>
          <Text variant="detail">{line}</Text>
        </Card>
      ))}
    </View>
  );
}

export function AdminCard({ membership }) {
  const { t } = useTranslation('home');
  return (
    <>
      <RowGroup dark className="py-1">
        <Row
          href="/admin"
          icon={ShieldCheck}
          tone="brand"
          title={t('places.admin')}
          detail={adminLine(t, membership)}
          mark={ArrowUpRight}
        />
      </RowGroup>
      <RowGroup>
        <Row
          href="/admin/invite"
          icon={QrCode}
          title={t('places.invite')}
          value={membership.home.inviteCode}
        />
      </RowGroup>
    </>
  );
}

export function LatestAnnouncement({ announcement: { title, createdAt } }) {
  const { t } = useTranslation('home');
  return (
    <RowGroup>
      <Row
        href="/announcements"
        icon={Megaphone}
        tone="accent"
        caption={joinFacts(t('announcement'), formatDaysAgo(createdAt))}
        title={title}
      />
    </RowGroup>
  );
}

export function CarInTheWay({ request: { id, plate } }) {
  const { t } = useTranslation('move-requests');
  const promise = usePromiseToMove(id, { onSuccess: () => toastDone(t('neighbourTold')) });
  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-3">
      <View>
        <Plate number={plate} />
      </View>
      <Button small label={t('onMyWay')} onPress={promise.run} />
    </Card>
  );
}
