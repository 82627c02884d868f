import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/ui';

const TONES = { recognised: 'good', checking: 'waiting', not_recognised: 'problem' };

/** What the gate says of a member's or a guest's plate. Only an admin sees another's. */
export function GateLabel({ state, isOwn }) {
  const { t } = useTranslation('gate');
  const label = state === 'not_recognised' && !isOwn ? t('notWorking') : t(`label.${state}`);
  return <StatusPill tone={TONES[state]} label={label} />;
}
