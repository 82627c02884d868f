import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Equal from 'lucide-react-native/icons/equal';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Minus from 'lucide-react-native/icons/minus';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, StatusPill, Text } from '../../../components/ui';
import { formatDay, formatRon, joinFacts } from '../../../lib/format';
import { nameSender, stateOfCredit } from '../credits';

const LOOKS = {
  exact: { tone: 'accent', icon: Equal },
  renewal: { tone: 'accent', icon: Repeat },
  already_settled: { tone: 'good', icon: CheckCheck },
  amount_differs: { tone: 'waiting', icon: EqualNot },
  cash: { tone: 'waiting', icon: CircleQuestionMark },
  other_format: { tone: 'waiting', icon: CircleQuestionMark },
  reversed: { tone: 'problem', icon: Undo2 },
  none: { icon: CircleQuestionMark },
  closed: { icon: CircleQuestionMark },
  left_out: { icon: Minus },
};

export function CreditState({ credit }) {
  const { t } = useTranslation('statements');
  const state = stateOfCredit(credit);
  const months = credit.group !== 'unclear' && t('billing:months', { count: credit.months });
  return <StatusPill {...LOOKS[state]} label={joinFacts(t(`matches.${state}`), months)} />;
}

export function CreditRow({ credit, onPress }) {
  const { t } = useTranslation('statements');
  const { date, amountRon, member, text } = credit;
  return (
    <Row mark={null} onPress={onPress}>
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="row" className="shrink">
            {nameSender(t, credit)}
          </Text>
          <Text variant="row">{formatRon(amountRon)}</Text>
        </View>
        <Text variant="detail">{joinFacts(formatDay(date), member?.unitLabel)}</Text>
      </View>
      {!member && text !== '' && (
        <Text variant="detail" numberOfLines={2}>
          {text}
        </Text>
      )}
      <CreditState credit={credit} />
    </Row>
  );
}

export const creditColumns = (t) => [
  {
    label: t('columns.payer'),
    flex: 4,
    render: (credit) => (
      <>
        <Text variant="row">{nameSender(t, credit)}</Text>
        {credit.member?.unitLabel && <Text variant="detail">{credit.member.unitLabel}</Text>}
      </>
    ),
  },
  {
    label: t('columns.text'),
    flex: 4,
    render: ({ text }) => (
      <Text variant="detail" numberOfLines={2}>
        {text}
      </Text>
    ),
  },
  {
    label: t('columns.amount'),
    flex: 3,
    render: ({ amountRon, date }) => (
      <>
        <Text variant="row">{formatRon(amountRon)}</Text>
        <Text variant="detail">{formatDay(date)}</Text>
      </>
    ),
  },
  { label: t('columns.match'), flex: 4, render: (credit) => <CreditState credit={credit} /> },
];
