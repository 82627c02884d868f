import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../lib/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-waiting-soft py-1.5"
    >
      <Icon icon={WifiOff} tone="waiting" size={16} />
      <Text variant="strong" tone="waiting">
        {t('offline')}
      </Text>
    </View>
  );
}
