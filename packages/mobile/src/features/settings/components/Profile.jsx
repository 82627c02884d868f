import { profileSchema, spacePhone } from '@ograda/shared/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Row, RowGroup, Sheet, TextField } from '../../../components/ui';
import { formatEmail } from '../../../lib/format';
import { useSchemaForm } from '../../../lib/writes';
import { useChangeUser } from '../api';

export function useProfileForm({ name, phone }, onSuccess) {
  const form = useSchemaForm(profileSchema, {
    name: name ?? '',
    phone: phone ? spacePhone(phone) : '',
  });
  return { form, save: useChangeUser({ form, onSuccess }) };
}

export function ProfileFields({ form, onSubmit }) {
  const { t } = useTranslation('settings');
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        form={form}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

function ProfileSheet({ user, onClose }) {
  const { t } = useTranslation('settings');
  const { form, save } = useProfileForm(user, onClose);
  return (
    <Sheet
      title={t('profile.title')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('save')} busy={save.isPending} onPress={save.submit} />}
    >
      <ProfileFields form={form} onSubmit={save.submit} />
    </Sheet>
  );
}

export function OwnProfile({ user }) {
  const [editing, setEditing] = useState(false);
  const { email, phone } = user;
  const contacts = [email && formatEmail(email), phone && spacePhone(phone)].filter(Boolean);
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar large name={user.name} />}
          title={user.name}
          detail={contacts.join('\n')}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <ProfileSheet user={user} onClose={() => setEditing(false)} />}
    </>
  );
}
