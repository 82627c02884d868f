import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiImage, IconButton, Layer, Surface, Text } from './ui';
import { Zoomable } from './Zoomable';

const CLOSE_UP = 2.5;

/** Fills the screen for as long as it is rendered. Each of `photos` is an `ApiImage`'s props. */
export function PhotoViewer({ photos, start = 0, onClose }) {
  const { t } = useTranslation('photos');
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(start);
  const [zoom, setZoom] = useState(1);
  const isZoomed = zoom > 1;

  const toggleZoom = () => setZoom(isZoomed ? 1 : CLOSE_UP);

  function turn(step) {
    setIndex((index + step + photos.length) % photos.length);
    setZoom(1);
  }

  return (
    <Layer label={photos[index].label} onClose={onClose}>
      <StatusBar style="light" />
      <View
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        className="flex-1 bg-on-paper"
      >
        <Surface value="night">
          <View className="flex-row justify-between p-4">
            <IconButton icon={X} label={t('close')} onPress={onClose} />
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? t('zoomOut') : t('zoomIn')}
              onPress={toggleZoom}
            />
          </View>
          <Zoomable key={index} zoom={zoom} onZoom={setZoom} onDoubleTap={toggleZoom} onTurn={turn}>
            <ApiImage fit="contain" className="flex-1" {...photos[index]} />
          </Zoomable>
          <View className="min-h-20 flex-row items-center justify-center gap-5">
            {photos.length > 1 && (
              <>
                <IconButton icon={ChevronLeft} label={t('previous')} onPress={() => turn(-1)} />
                <Text variant="strong" aria-live="polite">
                  {t('place', { number: index + 1, total: photos.length })}
                </Text>
                <IconButton icon={ChevronRight} label={t('next')} onPress={() => turn(1)} />
              </>
            )}
          </View>
        </Surface>
      </View>
    </Layer>
  );
}
