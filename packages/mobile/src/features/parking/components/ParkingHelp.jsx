import Fence from 'lucide-react-native/icons/fence';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '../../../components/ui';

export function ParkingHelp({ call }) {
  const { t } = useTranslation('parking');
  return (
    <Section label={t('help.label')}>
      <RowGroup>
        <Row
          icon={Fence}
          title={t('help.closed')}
          {...(call
            ? { detail: t('help.closedDetail'), trailing: call }
            : { detail: t('tellAdmin'), href: '/tickets/new' })}
        />
        <Row
          icon={TrafficCone}
          title={t('help.blocked')}
          detail={t('help.blockedDetail')}
          href="/move-requests"
        />
      </RowGroup>
    </Section>
  );
}
