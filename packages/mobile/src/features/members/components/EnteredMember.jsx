import { spacePhone } from '@ograda/shared/accounts';
import { enteredMemberSchema, membershipChangeSchema } from '@ograda/shared/memberships';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../components/ui';
import { useSchemaForm } from '../../../lib/writes';
import { useChangeMembership, useEnterMember } from '../api';
import { FlatField } from './FlatField';

// Autofill is off, since it would offer the admin's own name and number.
function PersonSheet({ form, write, action, children, ...sheet }) {
  const { t } = useTranslation('members');
  return (
    <Sheet
      footer={<Button label={action} busy={write.isPending} onPress={write.submit} />}
      {...sheet}
    >
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('name')}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        optional
        form={form}
        name="phone"
        label={t('phone')}
        autoComplete="off"
        inputMode="tel"
        onSubmitEditing={write.submit}
      />
      {children}
    </Sheet>
  );
}

/** Adds a resident who has no smartphone, and opens them. */
export function EnterMemberSheet({ associationId, onClose }) {
  const { t } = useTranslation('members');
  const form = useSchemaForm(enteredMemberSchema, { name: '', phone: '', unitLabel: '' });
  const enter = useEnterMember(associationId, {
    form,
    onSuccess({ id }) {
      onClose();
      router.navigate(`/admin/members/${id}`);
    },
  });
  return (
    <PersonSheet
      title={t('enter.title')}
      text={t('enter.text')}
      action={t('enter.action')}
      form={form}
      dirty={form.formState.isDirty}
      write={enter}
      onClose={onClose}
    >
      <FlatField form={form} onSubmit={enter.submit} />
    </PersonSheet>
  );
}

export function MemberContactSheet({ member: { id, user }, onClose }) {
  const { t } = useTranslation('members');
  const form = useSchemaForm(membershipChangeSchema, {
    name: user.name,
    phone: user.phone ? spacePhone(user.phone) : '',
  });
  const save = useChangeMembership(id, { form, onSuccess: onClose });
  return (
    <PersonSheet
      title={t('editContact')}
      action={t('save')}
      form={form}
      dirty={form.formState.isDirty}
      write={save}
      onClose={onClose}
    />
  );
}
