import { Tabs } from 'expo-router/js-tabs';
import { UnderTabBar } from '../../../src/features/navigation/components/TabBar';

export default function TabScreens() {
  return (
    <UnderTabBar>
      <Tabs tabBar={() => null} backBehavior="history" screenOptions={{ headerShown: false }} />
    </UnderTabBar>
  );
}
