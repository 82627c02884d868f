import { newDocumentSchema, PROOF_TYPES } from '@ograda/shared/documents';
import { flatField } from '@ograda/shared/flats';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, ChoiceField, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useSchemaForm } from '../../../lib/writes';
import { FlatField } from '../../members/components/FlatField';
import { useSendProof } from '../api';
import { ProofFileField } from './ProofFileField';

const TYPE_ICONS = { ownership: House, tenancy: KeyRound };

const proofSchema = newDocumentSchema.extend({ file: z.custom(Boolean, 'proof_missing') });
const newcomerSchema = proofSchema.extend({ unitLabel: flatField });

function UploadProgress({ share }) {
  const { t } = useTranslation('documents');
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sending')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mx-1 h-1.5 rounded-full bg-sunken"
    >
      <View style={{ width: `${percent}%` }} className="h-full rounded-full bg-accent" />
    </View>
  );
}

/** Documents while a proof is being put together. Once approved, only an admin changes the flat. */
export function ProofForm({ above, below, onSent, onCancel }) {
  const { t } = useTranslation('documents');
  const { membership, association, isApproved } = useMembership();
  const [progress, setProgress] = useState(0);
  const form = useSchemaForm(isApproved ? proofSchema : newcomerSchema, {
    unitLabel: membership.unitLabel ?? '',
    type: 'ownership',
    file: null,
  });
  const send = useSendProof(membership, { form, onProgress: setProgress, onSuccess: onSent });

  return (
    <Screen
      back
      dirty={form.formState.isDirty}
      label={association.name}
      title={t('places.documents')}
      footer={
        <>
          {send.isPending && <UploadProgress share={progress} />}
          <Button label={t('sendProof')} busy={send.isPending} onPress={send.submit} />
          {onCancel && !send.isPending && (
            <Button small variant="quiet" label={t('cancel')} onPress={onCancel} />
          )}
        </>
      }
    >
      {above}
      {!isApproved && <FlatField form={form} />}
      <ProofFileField form={form} isSending={send.isPending} />
      <ChoiceField
        form={form}
        name="type"
        label={t('type.label')}
        options={PROOF_TYPES.map((type) => ({
          value: type,
          icon: TYPE_ICONS[type],
          label: t(`type.${type}.title`),
          detail: t(`type.${type}.text`),
        }))}
      />
      {below}
    </Screen>
  );
}
