import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen } from '../../src/components/ui';
import { useMembership } from '../../src/contexts/Membership';
import { useNotificationList, useReadAllNotifications } from '../../src/features/notifications/api';
import { NotificationRow } from '../../src/features/notifications/components/NotificationRow';
import {
  PermissionOffer,
  useDevicePermission,
} from '../../src/features/notifications/components/Permission';
import { useOpenNotification } from '../../src/features/notifications/use-open';
import { useFreshUser } from '../../src/features/settings/api';

export default function NotificationList() {
  const { t } = useTranslation('notifications');
  const { memberships } = useMembership();
  const list = useNotificationList();
  const readAll = useReadAllNotifications();
  const open = useOpenNotification();
  const canOffer = useDevicePermission().data === 'undetermined';
  // They are worded in the account's language, which another device may have changed.
  useFreshUser();
  const unread = list.data?.unread;

  return (
    <Screen
      back
      scroll={false}
      label={unread > 0 && t('new', { count: unread })}
      title={t('title')}
      actions={
        unread > 0 && <IconButton icon={CheckCheck} label={t('readAll')} onPress={readAll.run} />
      }
    >
      <PagedList
        query={list}
        header={canOffer && <PermissionOffer />}
        empty={<EmptyState icon={Bell} title={t('empty.title')} text={t('empty.text')} />}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            namesAssociation={memberships.length !== 1}
            onOpen={open}
          />
        )}
      />
    </Screen>
  );
}
