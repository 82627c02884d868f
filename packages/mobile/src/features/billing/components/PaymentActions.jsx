import { reversalSchema } from '@ograda/shared/billing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button, Sheet, TextField } from '../../../components/ui';
import { formatRon, joinFacts } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { useSchemaForm } from '../../../lib/writes';
import { usePaymentAction } from '../api';
import { namePayer } from '../wording';

function wordQuestion(t, payment) {
  const { membershipId, reference, unitLabel } = payment;
  const amount = formatRon(payment.amountRon);
  if (!membershipId) {
    const text = t('collective.confirmText', { amount });
    return { title: t('collective.confirm'), text, action: t('collective.confirmYes') };
  }
  const payer = joinFacts(namePayer(t, payment), unitLabel);
  const text = t('confirm.text', { amount, reference, payer });
  return { title: t('confirm.title'), text, action: t('confirm.yes') };
}

export function ConfirmTransferButton({ payment, ...look }) {
  const { t } = useTranslation('billing');
  const confirm = usePaymentAction(payment.id, 'confirm', {
    onSuccess: () => toastDone(t('confirm.done')),
  });

  async function ask() {
    if (await askToConfirm({ ...wordQuestion(t, payment), danger: false })) await confirm.run();
  }
  return <Button label={t('confirm.action')} onPress={ask} {...look} />;
}

export function CancelPaymentButton({ payment }) {
  const { t } = useTranslation('billing');
  const cancel = usePaymentAction(payment.id, 'cancel');

  async function ask() {
    const question = {
      title: t('withdraw.title'),
      text: payment.reference ? t('withdraw.transfer') : t('withdraw.store'),
      action: t('withdraw.action'),
      cancel: t('withdraw.keep'),
    };
    if (await askToConfirm(question)) await cancel.run();
  }
  return <Button variant="danger" label={t('withdraw.action')} onPress={ask} />;
}

function ReversalSheet({ payment, onClose }) {
  const { t } = useTranslation('billing');
  const form = useSchemaForm(reversalSchema, { reason: '' });
  const { submit, isPending } = usePaymentAction(payment.id, 'reverse', {
    form,
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('reverse.title')}
      text={t('reverse.text')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t('reverse.action')} busy={isPending} onPress={submit} />
      }
    >
      <TextField
        form={form}
        name="reason"
        label={t('reverse.reason')}
        hint={t('reverse.hint')}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

export function ReversePaymentButton({ payment }) {
  const { t } = useTranslation('billing');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('reverse.action')} onPress={() => setAsking(true)} />
      {asking && <ReversalSheet payment={payment} onClose={() => setAsking(false)} />}
    </>
  );
}
