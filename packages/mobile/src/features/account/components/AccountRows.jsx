import Download from 'lucide-react-native/icons/download';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Row } from '../../../components/ui';
import { endSession, useUser } from '../../../lib/session';
import { toastDone } from '../../../lib/toast';
import { eraseDraftsOf } from '../../tickets/drafts/queue';
import { useDownloadOwnData, useEraseAccount, useSignOutElsewhere } from '../api';

/** A row that asks before it runs `write`. Its texts lie under `topic`. */
function AskingRow({ topic, write, ...look }) {
  const { t } = useTranslation('account');

  async function ask() {
    const confirmed = await askToConfirm({
      title: t(`${topic}.question`),
      text: t(`${topic}.effect`),
      action: t(`${topic}.action`),
    });
    if (confirmed) await write.run();
  }

  return <Row {...look} title={t(`${topic}.title`)} detail={t(`${topic}.text`)} onPress={ask} />;
}

export function DownloadRow() {
  const { t } = useTranslation('account');
  const download = useDownloadOwnData();
  return (
    <Row
      icon={Download}
      title={t('download.title')}
      detail={t('download.text')}
      onPress={() => download.run()}
    />
  );
}

export function OtherDevicesRow() {
  const { t } = useTranslation('account');
  const signOut = useSignOutElsewhere({ onSuccess: () => toastDone(t('others.done')) });
  return <AskingRow topic="others" icon={MonitorSmartphone} write={signOut} />;
}

export function EraseRow() {
  const { t } = useTranslation('account');
  const user = useUser();
  const erase = useEraseAccount({
    async onSuccess() {
      await eraseDraftsOf(user.id).finally(endSession);
      toastDone(t('erase.done'));
    },
  });
  return <AskingRow topic="erase" icon={UserX} tone="problem" write={erase} />;
}
