import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { formatMoment } from '../../../lib/format';

export function GateHealth({ gate: { manual, answeredAt, silentSince } }) {
  const { t } = useTranslation('gate');
  if (manual) return <Notice icon={Hand} title={t('manual.title')} text={t('manual.text')} />;

  const lastAnswer = answeredAt
    ? t('lastAnswer', { when: formatMoment(answeredAt) })
    : t('noAnswer');
  if (silentSince) {
    return (
      <Notice tone="problem" title={t('silent.title')} text={`${lastAnswer} ${t('silent.text')}`} />
    );
  }
  if (!answeredAt) return <Notice tone="waiting" title={t('label.checking')} text={lastAnswer} />;
  return <Notice tone="good" title={t('connected')} text={lastAnswer} />;
}
