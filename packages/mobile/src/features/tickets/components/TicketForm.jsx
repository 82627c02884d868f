import { newTicketSchema } from '@ograda/shared/tickets';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TextField } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { isOnline } from '../../../lib/connection';
import { forgetFile } from '../../../lib/device-files';
import { toastDone } from '../../../lib/toast';
import { useSchemaForm } from '../../../lib/writes';
import { addDraft, removeDraft } from '../drafts/queue';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';

/** A new ticket: empty, begun with a `title` and `description`, or in place of a refused `draft`. */
export function TicketForm({ title = '', description = '', draft }) {
  const { t } = useTranslation('tickets');
  const { membership, association } = useMembership();
  const [addingPhotos, setAddingPhotos] = useState(false);
  const form = useSchemaForm(newTicketSchema, undefined, {
    values: {
      ...(draft?.fields ?? { title, description, lat: null, lng: null }),
      photos: draft?.photos.filter(({ uri }) => uri) ?? [],
    },
  });
  const [saved, setSaved] = useState(false);

  // The screen is left only once it has stopped guarding what was typed.
  useEffect(() => {
    if (saved) router.dismissTo('/tickets');
  }, [saved]);

  const send = form.handleSubmit(async (fields) => {
    const photos = form.getValues('photos');
    await addDraft(membership, fields, photos);
    setSaved(true);
    if (!isOnline()) toastDone(t('drafts.saved'));
    if (draft) await removeDraft(draft);
    for (const { uri } of photos) forgetFile(uri);
  });

  return (
    <Screen
      back="/tickets"
      dirty={form.formState.isDirty && !saved}
      refresh={false}
      label={association.name}
      title={draft ? t('drafts.edit') : t('new')}
      footer={<Button label={t('form.send')} busy={saved} disabled={addingPhotos} onPress={send} />}
    >
      <TextField
        form={form}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        multiline
        form={form}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionExample')}
      />
      <PhotosField form={form} busy={addingPhotos} onBusy={setAddingPhotos} />
      <LocationField form={form} />
    </Screen>
  );
}
