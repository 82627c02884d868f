import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/ui';

const TONES = { recognised: 'good', checking: 'waiting', not_recognised: 'problem' };

/** What the gate says of a member's or a guest's plate. */
export function GateLabel({ state }) {
  const { t } = useTranslation('gate');
  return <StatusPill tone={TONES[state]} label={t(`label.${state}`)} />;
}
