import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useMarkSeen } from '../../notifications/use-mark-seen';
import { useAnnouncementBoard } from '../api';
import { AnnouncementRow } from './AnnouncementRow';
import { WriteAnnouncement } from './WriteAnnouncement';

export function AnnouncementBoard() {
  const { t } = useTranslation('announcements');
  const { association, isAdmin } = useMembership();
  const announcements = useAnnouncementBoard();
  const [writing, setWriting] = useState(false);
  useMarkSeen({ kind: 'announcement', associationId: association.id }, announcements.isSuccess);

  return (
    <Screen
      back
      scroll={false}
      label={association.name}
      title={t('title')}
      footer={isAdmin && <Button icon={Plus} label={t('new')} onPress={() => setWriting(true)} />}
    >
      <PagedList
        query={announcements}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('empty.title')}
            text={isAdmin ? t('empty.admin') : t('empty.resident')}
          />
        }
        renderRow={(item) => <AnnouncementRow announcement={item} canTakeDown={isAdmin} />}
      />
      {writing && <WriteAnnouncement onClose={() => setWriting(false)} />}
    </Screen>
  );
}
