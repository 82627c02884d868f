import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { UnderTabBar } from '../../../src/features/navigation/components/TabBar';

export default function AdminScreens() {
  const { t } = useTranslation();

  const guard = ({ children }) => (
    <MembersOnly admin back title={t('places.admin')}>
      {children}
    </MembersOnly>
  );

  return (
    <UnderTabBar>
      <Stack screenLayout={guard} screenOptions={{ headerShown: false }} />
    </UnderTabBar>
  );
}
