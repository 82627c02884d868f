import '../src/theme/global.css';
import { Stack } from 'expo-router';
import { AppRoot } from '../src/features/navigation/components/AppRoot';
import { startCrashReports } from '../src/lib/crash-reports';

export { CrashScreen as ErrorBoundary } from '../src/features/navigation/components/CrashScreen';

startCrashReports();

export default function OgradaLayout() {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </AppRoot>
  );
}
