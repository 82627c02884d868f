import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../src/components/MembersOnly';
import { AnnouncementBoard } from '../../src/features/announcements/components/AnnouncementBoard';

export default function AnnouncementsRoute() {
  const { t } = useTranslation('announcements');
  return (
    <MembersOnly approved back title={t('title')}>
      <AnnouncementBoard />
    </MembersOnly>
  );
}
