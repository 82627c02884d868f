import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { TicketForm } from '../../../src/features/tickets/components/TicketForm';
import { useDrafts } from '../../../src/features/tickets/drafts/queue';

export default function NewTicket() {
  const { t } = useTranslation('tickets');
  const { title, description, draft: draftId } = useLocalSearchParams();
  const draft = useDrafts().find(({ id, refusal }) => id === draftId && refusal);

  return (
    <MembersOnly approved back="/tickets" title={t('new')}>
      <TicketForm title={title} description={description} draft={draft} />
    </MembersOnly>
  );
}
