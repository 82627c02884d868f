import { newPlateSchema } from '@ograda/shared/plates';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PlateField, Sheet } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useSchemaForm } from '../../../lib/writes';
import { useAddPlate } from '../api';

export function AddPlate({ membershipId, onClose }) {
  const { t } = useTranslation('parking');
  const { association } = useMembership();
  const form = useSchemaForm(newPlateSchema, { number: '' });
  const add = useAddPlate(membershipId, { form, onSuccess: onClose });

  return (
    <Sheet
      title={t('add.open')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('add.save')} busy={add.isPending} onPress={add.submit} />}
    >
      <PlateField
        form={form}
        name="number"
        hint={t('add.hint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={add.submit}
      />
      {association.manualGate && <Notice text={t('meaning.checking_manual')} />}
    </Sheet>
  );
}
