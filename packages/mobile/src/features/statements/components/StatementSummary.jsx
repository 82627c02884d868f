import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { formatDay, formatRon } from '../../../lib/format';
import { CREDIT_GROUPS, sumOfCredits } from '../credits';

function periodOf(credits) {
  const dates = credits.map(({ date }) => date).sort();
  return [...new Set([dates[0], dates.at(-1)])].map(formatDay).join(' – ');
}

/** Says what is to be done next with a statement. Its children stand beside that. */
export function StatementSummary({ groups, children }) {
  const { t } = useTranslation('statements');
  const next = CREDIT_GROUPS.find((group) => groups[group].length > 0);
  return (
    <Card dark flush className="flex-row items-center gap-4 p-5">
      <View role="status" className="flex-1 gap-1">
        <Text variant="detail">{periodOf(groups.all)}</Text>
        <Text variant="headline">{formatRon(sumOfCredits(groups[next]))}</Text>
        <Text>{t(`summary.${next}`, { count: groups[next].length })}</Text>
      </View>
      {children}
    </Card>
  );
}
