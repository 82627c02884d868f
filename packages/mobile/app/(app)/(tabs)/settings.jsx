import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, Section, SwitchRow, Text } from '../../../src/components/ui';
import { useMembership } from '../../../src/contexts/Membership';
import {
  PermissionDenied,
  PermissionOffer,
} from '../../../src/features/notifications/components/Permission';
import { useChangeUser, useFreshUser } from '../../../src/features/settings/api';
import { LanguageButton } from '../../../src/features/settings/components/Language';
import { LeaveRow, SignOutRow } from '../../../src/features/settings/components/Leaving';
import { OwnProfile } from '../../../src/features/settings/components/Profile';

export default function OwnSettings() {
  const { t } = useTranslation('settings');
  const { membership } = useMembership();
  const user = useFreshUser();
  const change = useChangeUser();
  const { emailNotices } = change.isPending ? change.variables : user;

  return (
    <Screen title={t('places.settings')}>
      <OwnProfile user={user} />
      <PermissionDenied />
      <PermissionOffer />
      <Section label={t('preferences')}>
        <RowGroup>
          <LanguageButton row />
          <SwitchRow
            icon={Mail}
            title={t('emailNotices')}
            detail={t('emailNoticesText')}
            value={emailNotices}
            onChange={(wanted) => change.run({ emailNotices: wanted })}
          />
        </RowGroup>
      </Section>
      <Section label={t('account')}>
        <RowGroup>
          <Row icon={UserRound} title={t('yourData')} href="/account" />
          <Row icon={Shield} title={t('privacy')} href="/privacy" />
          {membership && <LeaveRow membership={membership} />}
          <SignOutRow />
        </RowGroup>
      </Section>
      <Text variant="detail" className="pt-1 text-center">
        Ograda {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
