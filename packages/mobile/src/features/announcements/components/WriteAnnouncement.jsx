import { newAnnouncementSchema } from '@ograda/shared/announcements';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../components/ui';
import { toastDone } from '../../../lib/toast';
import { useSchemaForm } from '../../../lib/writes';
import { usePostAnnouncement } from '../api';

export function WriteAnnouncement({ onClose }) {
  const { t } = useTranslation('announcements');
  const form = useSchemaForm(newAnnouncementSchema, { title: '', body: '' });
  const post = usePostAnnouncement({
    form,
    onSuccess() {
      onClose();
      toastDone(t('published'));
    },
  });
  const publish = <Button label={t('publish')} busy={post.isPending} onPress={post.submit} />;

  return (
    <Sheet title={t('new')} dirty={form.formState.isDirty} footer={publish} onClose={onClose}>
      <TextField
        form={form}
        name="title"
        label={t('headline')}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField form={form} name="body" label={t('body')} hint={t('audience')} multiline />
    </Sheet>
  );
}
