import { useTranslation } from 'react-i18next';
import { askToConfirm, Button, ButtonRow, Card, Notice, Sheet, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { explainError } from '../../../lib/errors';
import { removeDraft, setDraftRefusal } from '../drafts/queue';
import { Attachments } from './Attachments';

// For a new ticket, the only thing that can be missing is the membership.
export const explainRefusal = (refusal) =>
  explainError(refusal.code === 'not_found' ? { code: 'membership_ended' } : refusal);

/** Only a refused draft can be edited: one that waits may have arrived, with its answer lost. */
export function DraftSheet({ draft, onClose }) {
  const { t } = useTranslation('tickets');
  const { isApproved } = useMembership();
  const { id, fields, photos, refusal } = draft;
  const canMend = Boolean(refusal) && isApproved;

  async function askToDrop() {
    const confirmed = await askToConfirm({
      title: t('drafts.discardQuestion'),
      text: t('drafts.discardText'),
      action: t('drafts.discard'),
    });
    if (confirmed) await removeDraft(draft);
  }

  const sendAgain = () => setDraftRefusal(draft, null).then(onClose);

  const actions = (
    <>
      {canMend && <Button label={t('edit')} href={`/tickets/new?draft=${id}`} onPress={onClose} />}
      <ButtonRow>
        {canMend && (
          <Button variant="plain" className="grow" label={t('tryAgain')} onPress={sendAgain} />
        )}
        <Button variant="danger" className="grow" label={t('drafts.discard')} onPress={askToDrop} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={fields.title} footer={actions} onClose={onClose}>
      {refusal ? (
        <Notice tone="problem" title={t('drafts.refused')} text={explainRefusal(refusal)} />
      ) : (
        <Notice tone="waiting" text={t('drafts.promise')} />
      )}
      <Card className="gap-3">
        <Text selectable>{fields.description}</Text>
        <Attachments photos={photos.filter(({ uri }) => uri)} place={fields} />
      </Card>
    </Sheet>
  );
}
