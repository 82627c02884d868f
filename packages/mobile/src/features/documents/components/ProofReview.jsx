import { documentDecisionSchema } from '@ograda/shared/documents';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Chips,
  QueryView,
  Section,
  Sheet,
  Skeleton,
  TextField,
} from '../../../components/ui';
import { toastDone } from '../../../lib/toast';
import { useSchemaForm } from '../../../lib/writes';
import { useDecideProof, useProofs } from '../api';
import { ProofCard } from './ProofCard';

const USUAL_REASONS = ['unreadable', 'otherName', 'otherFlat', 'outOfDate'];

function RejectionSheet({ proof, onClose }) {
  const { t } = useTranslation('documents');
  const form = useSchemaForm(documentDecisionSchema, { status: 'rejected', reason: '' });
  const reject = useDecideProof(proof.id, { form, onSuccess: onClose });

  return (
    <Sheet
      title={t('reject.title')}
      text={t('reject.text')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={t('reject.confirm')} onPress={reject.submit} />}
    >
      <Chips
        label={t('reject.usual')}
        options={USUAL_REASONS.map((reason) => ({
          value: t(`reasons.${reason}.text`),
          label: t(`reasons.${reason}.title`),
        }))}
        value={form.watch('reason')}
        onChange={(reason) =>
          form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField multiline form={form} name="reason" label={t('reject.reason')} />
    </Sheet>
  );
}

function Decision({ proof }) {
  const { t } = useTranslation('documents');
  const [isRejecting, setRejecting] = useState(false);
  const approve = useDecideProof(proof.id, { onSuccess: () => toastDone(t('approvedDone')) });

  return (
    <ButtonRow>
      <Button
        variant="plain"
        className="grow"
        label={t('reject.action')}
        onPress={() => setRejecting(true)}
      />
      <Button
        className="grow"
        icon={Check}
        label={t('approve')}
        onPress={() => approve.run({ status: 'approved' })}
      />
      {isRejecting && <RejectionSheet proof={proof} onClose={() => setRejecting(false)} />}
    </ButtonRow>
  );
}

/** A member's proofs as an admin sees them, with the decision on each that waits for one. */
export function ProofReview({ membershipId }) {
  const { t } = useTranslation('documents');
  const query = useProofs(membershipId);

  if (query.data?.items.length === 0) return null;
  return (
    <Section label={t('places.documents')}>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map((proof) => (
            <ProofCard
              key={proof.id}
              proof={proof}
              decision={proof.status === 'pending' && <Decision proof={proof} />}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
