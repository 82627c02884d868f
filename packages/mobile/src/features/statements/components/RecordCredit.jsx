import { MAX_MONTHS } from '@ograda/shared/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Choices,
  IconButton,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { formatDay, formatRon } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { usePayment, useQuote } from '../../billing/api';
import { MonthsChoice, QuoteView } from '../../billing/components/OrderParts';
import { useRecordCredit } from '../api';
import { PayerSearch } from './PayerSearch';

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

function LookalikeQuestion({ credit: { doubt, settledOn }, value, onChange }) {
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

function MonthsPaid({ credit, quote, value, onChange }) {
  const { t } = useTranslation('statements');
  const amounts = { cost: formatRon(quote.amountRon), amount: formatRon(credit.amountRon) };
  return (
    <>
      <MonthsChoice value={value} onChange={onChange} />
      {quote.amountRon !== credit.amountRon && (
        <Notice tone="waiting" icon={null} text={t('record.differs', amounts)} />
      )}
    </>
  );
}

/** Months are asked for unless the money is the pending transfer, to the ban. */
function TermsWithPending({ answer, onAnswer, ...months }) {
  const transfer = usePayment(months.quote.pendingTransferId);
  const renderTerms = (pending) => (
    <>
      <PendingQuestion transfer={pending} value={answer} onChange={onAnswer} />
      {answer && (answer === 'other' || pending.amountRon !== months.credit.amountRon) && (
        <MonthsPaid {...months} />
      )}
    </>
  );
  return <QueryView query={transfer}>{renderTerms}</QueryView>;
}

const nearestMonths = (amountRon, price) =>
  Math.min(Math.max(Math.round(amountRon / price), 1), MAX_MONTHS);

export function RecordCredit({ statement, credit, ...frame }) {
  const { t } = useTranslation('statements');
  const { id: associationId, pricePerMonthRon } = useMembership().association;
  const knowsMember = (credit.match === 'amount_differs' || credit.doubt) && credit.member?.id;
  const [member, setMember] = useState(knowsMember ? credit.member : null);
  const [months, setMonths] = useState(nearestMonths(credit.amountRon, pricePerMonthRon));
  const [pendingTransfer, setPendingTransfer] = useState();
  const [hasLookalike, setHasLookalike] = useState(Boolean(credit.doubt));
  const [lookalike, setLookalike] = useState();

  const record = useRecordCredit(statement, {
    onSuccess({ settled }) {
      frame.onClose();
      toastDone(t(settled > 0 ? 'billing:record.done' : 'record.linked'));
    },
    onError({ fields }) {
      if (fields?.lookalike) setHasLookalike(true);
      return Boolean(fields?.lookalike);
    },
  });
  const choice = { membershipId: member?.id, months };
  const quote = useQuote(
    { associationId, ...choice },
    { enabled: Boolean(member) && !record.isPending },
  );

  function chooseMember(chosen) {
    setMember(chosen);
    setPendingTransfer(undefined);
    setHasLookalike(Boolean(credit.doubt));
    setLookalike(undefined);
  }

  if (!member) {
    return (
      <Sheet {...frame}>
        <PayerSearch associationId={associationId} payer={credit.payer} onChoose={chooseMember} />
      </Sheet>
    );
  }

  const isNewMoney = !hasLookalike || lookalike === 'other';
  const hasTerms = quote.data && (!quote.data.pendingTransferId || pendingTransfer);
  const amount = formatRon(credit.amountRon);
  const footer = (
    <Button
      label={isNewMoney ? t('billing:record.amount', { amount }) : t('markChecked')}
      disabled={isNewMoney ? !hasTerms : !lookalike}
      busy={record.isPending}
      onPress={() => record.run({ ...choice, credit: credit.id, lookalike, pendingTransfer })}
    />
  );
  function renderTerms(terms) {
    const paid = { credit, quote: terms, value: months, onChange: setMonths };
    if (!terms.pendingTransferId) return <MonthsPaid {...paid} />;
    return <TermsWithPending answer={pendingTransfer} onAnswer={setPendingTransfer} {...paid} />;
  }
  return (
    <Sheet {...frame} footer={footer}>
      <RowGroup>
        <Row
          leading={<Avatar name={member.name} />}
          title={member.name}
          detail={member.unitLabel}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('record.change')}
              onPress={() => chooseMember(null)}
            />
          }
        />
      </RowGroup>
      {hasLookalike && (
        <LookalikeQuestion credit={credit} value={lookalike} onChange={setLookalike} />
      )}
      {isNewMoney && <QuoteView query={quote}>{renderTerms}</QuoteView>}
    </Sheet>
  );
}
