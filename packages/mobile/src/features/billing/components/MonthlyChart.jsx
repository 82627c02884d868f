import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, QueryView, Text } from '../../../components/ui';
import { capitalise, formatMonth, formatRon, joinFacts } from '../../../lib/format';
import { useMonthlyTotals } from '../api';

function Bars({ months }) {
  const highest = Math.max(1, ...months.map(({ amountRon }) => amountRon));
  const inWords = months.map(
    ({ month, amountRon }) => `${formatMonth(month)}: ${formatRon(amountRon)}`,
  );

  return (
    <View accessible role="img" aria-label={inWords.join('; ')} className="grow gap-1.5">
      <View className="min-h-20 grow flex-row gap-1.5">
        {months.map(({ month, amountRon }, index) => (
          <View key={month} className="flex-1">
            <View style={{ flexGrow: highest - amountRon }} />
            <View
              style={{ flexGrow: amountRon }}
              className={`min-h-0.5 rounded bg-on-night ${index < months.length - 1 ? 'opacity-40' : ''}`}
            />
          </View>
        ))}
      </View>
      <View className="flex-row gap-1.5">
        {months.map(({ month }, index) => (
          <View key={month} className="flex-1 items-center">
            {index % 2 === 1 && (
              <Text variant="tab" tone="muted" className="w-11 text-center">
                {formatMonth(month, { short: true })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** What was paid this month, beside the eleven before it. */
export function MonthlyChart({ associationId }) {
  const { t } = useTranslation('billing');
  const totals = useMonthlyTotals(associationId);

  function renderTotals({ amountRon, months }) {
    const current = months.at(-1);
    return (
      <Card dark flush className="grow gap-3 p-5">
        <View>
          <Text variant="detail">
            {joinFacts(
              capitalise(formatMonth(current.month)),
              t('payments', { count: current.count }),
            )}
          </Text>
          <Text variant="title">{formatRon(current.amountRon)}</Text>
        </View>
        <Bars months={months} />
        <Text variant="detail">{t('admin.yearTotal', { amount: formatRon(amountRon) })}</Text>
      </Card>
    );
  }
  return <QueryView query={totals}>{renderTotals}</QueryView>;
}
