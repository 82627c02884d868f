import { useTranslation } from 'react-i18next';
import { Choices, Notice, QueryView, Section, Text } from '../../../components/ui';
import { formatDay, formatRon } from '../../../lib/format';
import { usePayment } from '../../billing/api';
import { MonthsChoice } from '../../billing/components/OrderParts';

function PendingQuestion({ transfer, value, onChange }) {
  const { t } = useTranslation('billing');
  const options = [
    { value: 'same', label: t('statements:record.same') },
    { value: 'other', label: t('record.itIsNot') },
  ];
  return (
    <Section label={t('record.pending')}>
      <Text variant="detail" className="px-1">
        {t('statements:record.started', {
          amount: formatRon(transfer.amountRon),
          day: formatDay(transfer.createdAt),
        })}
      </Text>
      <Choices label={t('record.pending')} options={options} value={value} onChange={onChange} />
    </Section>
  );
}

function MonthsPaid({ credit, quote, months, onMonths }) {
  const { t } = useTranslation('statements');
  const amounts = { cost: formatRon(quote.amountRon), amount: formatRon(credit.amountRon) };
  return (
    <>
      <MonthsChoice value={months} onChange={onMonths} />
      {quote.amountRon !== credit.amountRon && (
        <Notice tone="waiting" icon={null} text={t('record.differs', amounts)} />
      )}
    </>
  );
}

/** Months are asked for unless the money is the pending transfer, to the ban. */
function TermsWithPending({ pendingTransfer: answer, onPendingTransfer, ...paid }) {
  const transfer = usePayment(paid.quote.pendingTransferId);
  const renderTerms = (pending) => (
    <>
      <PendingQuestion transfer={pending} value={answer} onChange={onPendingTransfer} />
      {answer && (answer === 'other' || pending.amountRon !== paid.credit.amountRon) && (
        <MonthsPaid {...paid} />
      )}
    </>
  );
  return <QueryView query={transfer}>{renderTerms}</QueryView>;
}

/** Asks what a line's money pays for. */
export function CreditTerms(props) {
  return props.quote.pendingTransferId ? (
    <TermsWithPending {...props} />
  ) : (
    <MonthsPaid {...props} />
  );
}
