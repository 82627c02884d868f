import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Row } from '../../../components/ui';
import { useUser } from '../../../lib/session';
import { signOutHere } from '../../auth/api';
import { eraseDraftsOf, useDrafts } from '../../tickets/drafts/queue';
import { useLeaveAssociation } from '../api';

export function LeaveRow({ membership: { id, association } }) {
  const { t } = useTranslation('settings');
  const leave = useLeaveAssociation({ onSuccess: () => router.navigate('/') });

  async function askToLeave() {
    const confirmed = await askToConfirm({
      title: t('leave.question', { name: association.name }),
      text: t('leave.text'),
      action: t('leave.action'),
    });
    if (confirmed) await leave.run(id);
  }

  return (
    <Row
      icon={DoorOpen}
      tone="problem"
      title={t('leave.action')}
      detail={association.name}
      onPress={askToLeave}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const user = useUser();
  const unsent = useDrafts().length;

  async function askToSignOut() {
    const confirmed = await askToConfirm({
      title: t('signOut.question'),
      text: unsent > 0 ? t('tickets:drafts.signOut', { count: unsent }) : t('signOut.text'),
      action: t('signOut.action'),
    });
    if (confirmed) await eraseDraftsOf(user.id).finally(signOutHere);
  }

  return <Row icon={LogOut} title={t('signOut.action')} onPress={askToSignOut} />;
}
