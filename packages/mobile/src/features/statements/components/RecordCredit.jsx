import { MAX_MONTHS } from '@ograda/shared/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconButton, Row, RowGroup, Sheet } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { formatRon } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { useQuote } from '../../billing/api';
import { QuoteView } from '../../billing/components/OrderParts';
import { useRecordCredit } from '../api';
import { CreditTerms } from './CreditTerms';
import { LookalikeQuestion } from './LookalikeQuestion';
import { PayerSearch } from './PayerSearch';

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
  const renderTerms = (terms) => (
    <CreditTerms
      credit={credit}
      quote={terms}
      months={months}
      onMonths={setMonths}
      pendingTransfer={pendingTransfer}
      onPendingTransfer={setPendingTransfer}
    />
  );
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
