import { spaceIban } from '@ograda/shared/money';
import { useTranslation } from 'react-i18next';
import { CopyRow, Notice, RowGroup, Text } from '../../../components/ui';
import { formatDay, formatRon } from '../../../lib/format';

/** What the payer enters at their bank, each part copied in the form that a bank's field takes. */
export function TransferDetails({ payment }) {
  const { t, i18n } = useTranslation('billing');
  const { beneficiary, iban, amountRon, reference, expiresAt } = payment;
  const bareAmount = amountRon.toLocaleString(i18n.language, {
    useGrouping: false,
    minimumFractionDigits: Number.isInteger(amountRon) ? 0 : 2,
  });

  return (
    <>
      <Notice tone="waiting" title={t('transfer.pending')} text={t('transfer.instructions')} />
      <RowGroup>
        <CopyRow label={t('transfer.beneficiary')} value={beneficiary} />
        <CopyRow label="IBAN" value={spaceIban(iban)} copy={iban} />
        <CopyRow label={t('payment.amount')} value={formatRon(amountRon)} copy={bareAmount} />
        <CopyRow label={t('payment.reference')} value={reference} />
      </RowGroup>
      <Text variant="detail" className="px-1">
        {t('transfer.deadline', { day: formatDay(expiresAt) })}
      </Text>
    </>
  );
}
