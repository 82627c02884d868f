import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useUnreadTotal } from '../api';

export function Bell() {
  const { t } = useTranslation('notifications');
  const count = useUnreadTotal();
  return (
    <IconButton
      icon={BellIcon}
      label={count ? t('bell', { unread: count }) : t('title')}
      count={count}
      href="/notifications"
    />
  );
}
