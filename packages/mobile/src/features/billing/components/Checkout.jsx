import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useOnline } from '../../../lib/connection';
import { formatRon } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { useCheckout, useQuote } from '../api';
import { usePaymentGateway } from '../payment-gateway';
import { MissingIban } from './MissingIban';
import { MethodChoice, MonthsChoice, QuoteSummary, QuoteView } from './OrderParts';

function CheckoutButton({ quote, method, ...props }) {
  const { t } = useTranslation('billing');
  const { amountRon, pendingTransferId, units } = quote;
  if (method !== 'transfer') {
    return <Button label={t('pay.amount', { amount: formatRon(amountRon) })} {...props} />;
  }
  if (!pendingTransferId) {
    return <Button label={units ? t('continue') : t('pay.byTransfer')} {...props} />;
  }
  return (
    <Notice tone="waiting" text={t('errors.transfer_pending')}>
      <Button label={t('pay.seeTransfer')} href={`/payments/${pendingTransferId}`} />
    </Notice>
  );
}

/**
 * The screen on which a payment is started. `payer` is `{ membershipId }`, or `{ uncoveredOnly }`
 * for a collective one. Success leads to `back`. `renderAbove` and `renderBelow` are given the
 * quote, and draw around the choices.
 */
export function Checkout({ title, back, payer, renderAbove, renderBelow }) {
  const { t } = useTranslation('billing');
  const { association } = useMembership();
  const gateway = usePaymentGateway();
  const online = useOnline();
  const [months, setMonths] = useState(1);
  const [preferred, setPreferred] = useState();

  const checkout = useCheckout({
    onSuccess({ id, outcome }) {
      if (outcome === 'pending') router.replace(`/payments/${id}`);
      if (outcome !== 'succeeded') return;
      toastDone(t('pay.succeeded'));
      router.dismissTo(back);
    },
  });
  const order = { associationId: association.id, months, ...payer };
  // Refetched while paying, it would jump to the terms of the payment after this one.
  const quote = useQuote(order, { enabled: !checkout.isPending });
  const methods = quote.data?.methods.filter((name) => gateway || name === 'transfer') ?? [];
  const method = methods.includes(preferred) ? preferred : methods[0];

  const footer = online && method && (
    <>
      {checkout.data?.outcome === 'failed' && (
        <Notice tone="problem" title={t('pay.failed')} text={t('pay.failedText')} />
      )}
      <CheckoutButton
        quote={quote.data}
        method={method}
        busy={checkout.isPending || quote.isPlaceholderData}
        onPress={() => checkout.run({ ...order, method })}
      />
    </>
  );

  return (
    <Screen label={association.name} title={title} back={back} footer={footer}>
      <QuoteView query={quote}>
        {(terms) => (
          <>
            <QuoteSummary quote={terms} />
            {terms.pendingTransferId && method !== 'transfer' && (
              <Notice tone="waiting" text={t('pay.transferWaits')} />
            )}
            {renderAbove?.(terms)}
            <MonthsChoice value={months} onChange={setMonths} />
            {method && (
              <MethodChoice explained methods={methods} value={method} onChange={setPreferred} />
            )}
            {!method && payer.membershipId && <MissingIban />}
            {renderBelow?.(terms)}
          </>
        )}
      </QuoteView>
    </Screen>
  );
}
