import { membershipChangeSchema } from '@ograda/shared/memberships';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Sheet } from '../../../components/ui';
import { useSchemaForm } from '../../../lib/writes';
import { useChangeMembership } from '../api';
import { FlatField } from './FlatField';

function FlatSheet({ member, onClose }) {
  const { t } = useTranslation('members');
  const form = useSchemaForm(membershipChangeSchema, { unitLabel: member.unitLabel ?? '' });
  const save = useChangeMembership(member.id, { form, onSuccess: onClose });
  return (
    <Sheet
      title={t('flat.change')}
      text={member.subscription.paidBy === 'association' && t('flat.paidTimeFollows')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('save')} busy={save.isPending} onPress={save.submit} />}
    >
      <FlatField autoFocus form={form} onSubmit={save.submit} />
    </Sheet>
  );
}

/** A member's flat, with the means to correct it unless it `isFixed`. */
export function FlatRow({ member, isFixed }) {
  const { t } = useTranslation('members');
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon={DoorClosed}
        caption={t('flat.title')}
        title={member.unitLabel ?? t('notGiven')}
        trailing={
          !isFixed && (
            <IconButton icon={Pencil} label={t('flat.change')} onPress={() => setEditing(true)} />
          )
        }
      />
      {isEditing && <FlatSheet member={member} onClose={() => setEditing(false)} />}
    </>
  );
}
