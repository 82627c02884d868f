import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Notice } from '../../../components/ui';
import { promptForPermission, readPermission } from '../device';

/** A query, so that it is read again when the user comes back from the device's settings. */
export const useDevicePermission = () =>
  useQuery({
    queryKey: ['notification permission'],
    queryFn: readPermission,
    networkMode: 'always',
    meta: { persist: false },
  });

/** Says what notifications are for before the device asks, since it asks only once. */
export function PermissionOffer() {
  const { t } = useTranslation('notifications');
  const { data, refetch } = useDevicePermission();

  if (data !== 'undetermined') return null;
  return (
    <Notice icon={BellRing} title={t('offer.title')} text={t('offer.text')}>
      <Button
        small
        variant="plain"
        label={t('offer.action')}
        onPress={() => promptForPermission().then(() => refetch())}
      />
    </Notice>
  );
}

export function PermissionDenied() {
  const { t } = useTranslation('notifications');
  const inBrowser = Platform.OS === 'web';

  if (useDevicePermission().data !== 'denied') return null;
  return (
    <Notice
      tone="waiting"
      icon={BellOff}
      title={t('denied.title')}
      text={inBrowser ? t('denied.inBrowser') : t('denied.onPhone')}
    >
      {!inBrowser && (
        <Button small variant="plain" label={t('openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
