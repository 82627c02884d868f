import { MAX_TICKET_PHOTOS } from '@ograda/shared/limits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, FieldFrame } from '../../../components/ui';
import { choosePhotos } from '../../../lib/pickers';
import { Attachments } from './Attachments';

const SOURCES = { camera: Camera, library: Images };

/** Fills the form's `photos`. `onBusy` tells when some are still being picked or made small. */
export function PhotosField({ form, busy, onBusy }) {
  const { t } = useTranslation('tickets');
  const { field } = useController({ control: form.control, name: 'photos' });
  const [error, setError] = useState(null);
  const photos = field.value;
  const room = MAX_TICKET_PHOTOS - photos.length;

  async function add(from) {
    setError(null);
    onBusy(true);
    try {
      const added = await choosePhotos({ from, limit: room });
      field.onChange([...form.getValues('photos'), ...added]);
    } catch ({ code }) {
      setError({ message: code });
    }
    onBusy(false);
  }

  function remove(unwanted) {
    setError(null);
    field.onChange(photos.filter((photo, index) => index !== unwanted));
  }

  return (
    <FieldFrame
      label={t('optional', { label: t('photos.label') })}
      hint={photos.length > 0 && t('photos.used', { used: photos.length, max: MAX_TICKET_PHOTOS })}
      error={error}
    >
      <View className="gap-2.5">
        <Attachments photos={photos} onRemove={remove} />
        {room > 0 && (
          <ButtonRow>
            {Object.entries(SOURCES).map(([from, icon]) => (
              <Button
                key={from}
                small
                variant="plain"
                className="grow"
                icon={icon}
                label={t(`photos.${from}`)}
                onPress={busy ? undefined : () => add(from)}
              />
            ))}
          </ButtonRow>
        )}
      </View>
    </FieldFrame>
  );
}
