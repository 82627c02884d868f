import { useTranslation } from 'react-i18next';
import { Button, CallAdminButton, Notice } from '../../../components/ui';
import { formatMoment } from '../../../lib/format';
import { plateTicketHref } from '../../parking/plate-ticket';

/** What the host should know or do, where the labels alone do not say it. */
export function HostAdvice({ pass, association }) {
  const { t } = useTranslation('passes');
  const call = <CallAdminButton small association={association} />;

  if (pass.revokedBy === 'admin') {
    return (
      <Notice tone="problem" text={t('advice.revoked', { moment: formatMoment(pass.revokedAt) })}>
        {call}
      </Notice>
    );
  }
  if (pass.gateState === 'not_recognised') {
    const href = plateTicketHref(pass.plate);
    return (
      <Notice tone="problem" text={t('advice.notWorking')}>
        <Button small variant="plain" label={t('parking:tellAdmin')} href={href} />
        {call}
      </Notice>
    );
  }
  if (pass.gateState === 'checking' && association.manualGate) {
    return (
      <Notice tone="waiting" text={t('advice.manual')}>
        {call}
      </Notice>
    );
  }
  return pass.status === 'scheduled' && !pass.gateState && <Notice text={t('advice.scheduled')} />;
}
