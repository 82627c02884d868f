import { useTranslation } from 'react-i18next';
import { Choices, Section, Text } from '../../../components/ui';
import { formatDay } from '../../../lib/format';

/** Asks whether a line is money that was already recorded in another way. */
export function LookalikeQuestion({ credit: { doubt, settledOn }, value, onChange }) {
  const { t } = useTranslation('statements');
  const options = ['same', 'other'].map((value) => ({ value, label: t(`lookalike.${value}`) }));
  const label = t('lookalike.question');
  return (
    <Section label={label}>
      <Text variant="detail" className="px-1">
        {doubt ? t(`explained.${doubt}`, { day: formatDay(settledOn) }) : t('lookalike.text')}
      </Text>
      <Choices label={label} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
