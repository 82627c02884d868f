import { RECEIVED_METHODS } from '@ograda/shared/billing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/ui';
import { useOnline } from '../../../lib/connection';
import { formatDay, formatRon, joinFacts } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { usePaymentAction, useQuote, useRecordPayment } from '../api';
import { MethodChoice, MonthsChoice, QuoteSummary, QuoteView } from './OrderParts';

function PendingTransferQuestion({ transfer, onOtherMoney, onClose }) {
  const { t } = useTranslation('billing');
  const confirm = usePaymentAction(transfer.id, 'confirm', {
    onSuccess() {
      onClose();
      toastDone(t('confirm.done'));
    },
  });
  const text = t('record.pendingText', {
    amount: formatRon(transfer.amountRon),
    reference: transfer.reference,
    day: formatDay(transfer.createdAt),
  });
  const footer = (
    <>
      <Button label={t('record.itIs')} onPress={() => confirm.run()} />
      <Button variant="plain" label={t('record.itIsNot')} onPress={onOtherMoney} />
    </>
  );
  return <Sheet title={t('record.pending')} text={text} footer={footer} onClose={onClose} />;
}

function ReceivedMoneyForm({ member, onClose }) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const [months, setMonths] = useState(1);
  const [method, setMethod] = useState();
  const record = useRecordPayment({
    onSuccess() {
      onClose();
      toastDone(t('record.done'));
    },
  });
  const order = { associationId: member.associationId, membershipId: member.id, months };
  const quote = useQuote(order, { enabled: !record.isPending });

  const footer = online && quote.data && (
    <Button
      label={t('record.amount', { amount: formatRon(quote.data.amountRon) })}
      disabled={!method}
      busy={record.isPending || quote.isPlaceholderData}
      onPress={() => record.run({ ...order, method })}
    />
  );
  return (
    <Sheet
      title={t('record.action')}
      text={joinFacts(member.user.name, member.unitLabel)}
      footer={footer}
      onClose={onClose}
    >
      <QuoteView query={quote}>
        {(terms) => (
          <>
            <QuoteSummary quote={terms} />
            <MethodChoice methods={RECEIVED_METHODS} value={method} onChange={setMethod} />
            <MonthsChoice value={months} onChange={setMonths} />
          </>
        )}
      </QuoteView>
    </Sheet>
  );
}

/** Records money that has arrived. It may be the member's pending transfer, so that is asked first. */
export function RecordPayment({ member, pendingTransfer, onClose }) {
  // Once seen it is kept, so that its confirmation does not turn the question into the form.
  const [transfer, setTransfer] = useState();
  const [isOtherMoney, setIsOtherMoney] = useState(false);
  if (pendingTransfer && !transfer) setTransfer(pendingTransfer);

  if (!transfer || isOtherMoney) return <ReceivedMoneyForm member={member} onClose={onClose} />;
  return (
    <PendingTransferQuestion
      transfer={transfer}
      onOtherMoney={() => setIsOtherMoney(true)}
      onClose={onClose}
    />
  );
}
