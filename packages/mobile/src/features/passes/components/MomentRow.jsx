import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui';
import { capitalise, formatMoment } from '../../../lib/format';
import { formatRomanianMoment, keepsRomanianTime } from '../hours';

const ICONS = { startsAt: LogIn, endsAt: LogOut };

/** The `edge` of a pass, 'startsAt' or 'endsAt', with Romanian time too on a phone abroad. */
export function MomentRow({ pass, edge, ...row }) {
  const { t } = useTranslation('passes');
  const when = pass[edge];
  return (
    <Row
      icon={ICONS[edge]}
      caption={t(edge)}
      title={capitalise(formatMoment(when))}
      detail={!keepsRomanianTime(when) && t('inRomania', { moment: formatRomanianMoment(when) })}
      {...row}
    />
  );
}
