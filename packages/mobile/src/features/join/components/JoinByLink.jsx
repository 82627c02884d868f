import { spacePhone } from '@ograda/shared/accounts';
import { readInviteCode } from '@ograda/shared/invites';
import { useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../../components/ui';
import { leaveScreen } from '../../../lib/navigation';
import { useUser } from '../../../lib/session';
import { useInvitation, useJoinAssociation } from '../api';

function Offer({ association: { name, complexAddress } }) {
  const { t } = useTranslation('join');
  const user = useUser();
  return (
    <>
      <EmptyState icon={Building2} title={name} text={complexAddress} />
      <Section label={t('link.theySee')}>
        <RowGroup>
          <Row
            leading={<Avatar name={user.name} />}
            title={user.name}
            detail={user.phone && spacePhone(user.phone)}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function JoinByLink() {
  const { t } = useTranslation('join');
  const code = readInviteCode(String(useLocalSearchParams().code));
  const invitation = useInvitation(code);
  const join = useJoinAssociation();

  if (!code || invitation.data === null || join.error?.code === 'code_not_valid') {
    return (
      <Screen back refresh={false} title={t('title')}>
        <EmptyState
          icon={QrCode}
          tone="problem"
          title={t('errors.code_not_valid')}
          text={t('link.notValid')}
        >
          <Button label={t('link.another')} href="/join" via="replace" />
        </EmptyState>
      </Screen>
    );
  }

  const answers = (
    <>
      <Button label={t('action')} onPress={() => join.run({ code })} />
      <Button variant="plain" label={t('link.notNow')} onPress={leaveScreen} />
    </>
  );
  return (
    <Screen back refresh={false} title={t('link.title')} footer={invitation.data && answers}>
      <QueryView query={invitation}>{(found) => <Offer association={found} />}</QueryView>
    </Screen>
  );
}
