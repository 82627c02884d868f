import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/history';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components/ui';
import { ADMIN_PLACES } from '../../navigation/places';

/** Every admin screen. The figures beside them come with the `summary`. */
export function AdminPlaces({ summary }) {
  const { t } = useTranslation('admin');
  const counted = (name, count) => (count > 0 ? t(`figure.${name}`, { count }) : null);
  const figures = {
    members: summary?.members.all,
    passes: counted('passes', summary?.activePasses),
    tickets: counted('tickets', summary?.openTickets),
  };

  return (
    <>
      <RowGroup>
        {ADMIN_PLACES.filter(({ href }) => href !== '/admin').map(({ name, icon, href }) => (
          <Row
            key={name}
            icon={icon}
            href={href}
            title={t(`places.${name}`)}
            value={figures[name]}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon={FileSpreadsheet} title={t('whoPaid')} href="/admin/statement" />
        <Row icon={Megaphone} title={t('announcements')} href="/announcements" />
        <Row icon={TrafficCone} title={t('blockedCars')} href="/move-requests" />
        <Row icon={History} title={t('history:title')} href="/admin/history" />
        <Row icon={Settings} title={t('associations:settings')} href="/admin/association" />
      </RowGroup>
    </>
  );
}
