import Ban from 'lucide-react-native/icons/ban';
import Fence from 'lucide-react-native/icons/fence';
import { useTranslation } from 'react-i18next';
import { CallButton, Row, RowGroup, Section } from '../../../components/ui';

export function ParkingHelp({ phone }) {
  const { t } = useTranslation('parking');
  return (
    <Section label={t('help.label')}>
      <RowGroup>
        {phone && (
          <Row
            icon={Fence}
            title={t('help.closed')}
            detail={t('help.closedDetail')}
            trailing={<CallButton phone={phone} aria-label={t('access.callAdmin')} />}
          />
        )}
        <Row
          icon={Ban}
          title={t('help.blocked')}
          detail={t('help.blockedDetail')}
          href="/move-requests"
        />
      </RowGroup>
    </Section>
  );
}
