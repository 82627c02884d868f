import { MAX_MONTHS } from '@ograda/shared/limits';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chips,
  Choices,
  EmptyState,
  Notice,
  QueryView,
  Section,
  Text,
} from '../../../components/ui';
import { useOnline } from '../../../lib/connection';
import { formatFullDay, formatRon } from '../../../lib/format';
import { METHOD_ICONS } from '../wording';

const MONTH_OPTIONS = Array.from({ length: MAX_MONTHS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Draws `children(quote)`. Offline there is nothing to choose, since nothing can be paid. */
export function QuoteView({ query, children }) {
  const { t } = useTranslation('billing');
  if (useOnline()) return <QueryView query={query}>{children}</QueryView>;
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t('pay.offline')}
      text={t('pay.offlineText')}
    />
  );
}

/** The total and what it buys, with a warning if the flat is already paid for. */
export function QuoteSummary({ quote }) {
  const { t } = useTranslation('billing');
  const { amountRon, pricePerMonthRon, months, units, validTo, flatmateValidTo } = quote;
  const factors = [
    formatRon(pricePerMonthRon),
    t('months', { count: months }),
    units && t('flats', { count: units.length }),
  ];

  return (
    <>
      <Card dark flush className="p-5">
        <View role="status" className="gap-1">
          <Text variant="detail">{factors.filter(Boolean).join(' × ')}</Text>
          <Text variant="headline">{formatRon(amountRon)}</Text>
          {validTo && <Text>{t('pay.until', { day: formatFullDay(validTo) })}</Text>}
        </View>
      </Card>
      {flatmateValidTo && (
        <Notice
          tone="waiting"
          title={t('pay.flatmate')}
          text={t('pay.flatmateText', { day: formatFullDay(flatmateValidTo) })}
        />
      )}
    </>
  );
}

export function MonthsChoice({ value, onChange }) {
  const { t } = useTranslation('billing');
  return (
    <Section label={t('pay.months')}>
      <Chips
        even
        label={t('pay.months')}
        options={MONTH_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

export function MethodChoice({ methods, explained, value, onChange }) {
  const { t } = useTranslation('billing');
  const options = methods.map((method) => ({
    value: method,
    icon: METHOD_ICONS[method],
    label: t(`methods.${method}`),
    detail: explained && t(`methodHints.${method}`),
  }));
  return (
    <Section label={t('payment.method')}>
      <Choices label={t('payment.method')} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
