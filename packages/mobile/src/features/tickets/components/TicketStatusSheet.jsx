import { TICKET_STATUSES } from '@ograda/shared/tickets';
import { useTranslation } from 'react-i18next';
import { Choices, Sheet } from '../../../components/ui';
import { useSetTicketStatus } from '../api';
import { TICKET_LOOKS } from './Pills';

export function TicketStatusSheet({ ticket, onClose }) {
  const { t } = useTranslation('tickets');
  const change = useSetTicketStatus(ticket.id, { onSuccess: onClose });
  const options = TICKET_STATUSES.map((value) => ({
    ...TICKET_LOOKS[value],
    value,
    label: t(`status.${value}`),
    detail: t(`meaning.${value}`),
  }));

  return (
    <Sheet title={t('admin.changeStatus')} onClose={onClose}>
      <Choices
        label={t('admin.status')}
        options={options}
        value={ticket.status}
        onChange={change.run}
      />
    </Sheet>
  );
}
