import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoViewer } from '../../../components/PhotoViewer';
import { ApiImage, CopyRow, Icon, RowGroup, Sheet, Text, Touchable } from '../../../components/ui';
import { formatCoordinates } from '../location';
import { PinMap } from './PinMap';

const TILE = 'h-20 w-20 rounded-field';

function PhotoTile({ photo: { uri, thumbnailPath, label }, onOpen, onRemove }) {
  const { t } = useTranslation('tickets');
  return (
    <View>
      <Touchable aria-label={label} onPress={onOpen} className="rounded-field">
        <ApiImage path={thumbnailPath} uri={uri} label={label} className={TILE} />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('photos.remove', { photo: label })}
          onPress={onRemove}
          className="absolute -right-2 -top-2 h-11 w-11 items-end rounded-full"
        >
          <View className="rounded-full border-2 border-page bg-ink p-1">
            <Icon icon={X} tone="page" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

function PlaceTile({ place }) {
  const { t } = useTranslation('tickets');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className={`${TILE} items-center justify-center gap-1 bg-sunken`}
      >
        <Icon icon={MapPin} size={22} />
        <Text variant="tab">{t('location.label')}</Text>
      </Touchable>
      {open && (
        <Sheet title={t('location.label')} onClose={() => setOpen(false)}>
          <PinMap pin={place} className="h-80" />
          <RowGroup>
            <CopyRow label={t('location.coordinates')} value={formatCoordinates(place)} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

/**
 * Tiles that open photos and a place. A photo is `{ uri }` on the device, or
 * `{ path, thumbnailPath }` in the API. With `onRemove(index)`, each can be taken off.
 */
export function Attachments({ photos, place, onRemove }) {
  const { t } = useTranslation('tickets');
  const [viewing, setViewing] = useState(null);
  const hasPlace = place?.lat != null;
  const labelled = photos.map((photo, index) => ({
    ...photo,
    label: t('photos.numbered', { number: index + 1 }),
  }));

  if (photos.length === 0 && !hasPlace) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {labelled.map((photo, index) => (
        <PhotoTile
          key={photo.path ?? photo.uri}
          photo={photo}
          onOpen={() => setViewing(index)}
          onRemove={onRemove && (() => onRemove(index))}
        />
      ))}
      {hasPlace && <PlaceTile place={place} />}
      {viewing !== null && (
        <PhotoViewer photos={labelled} start={viewing} onClose={() => setViewing(null)} />
      )}
    </View>
  );
}
