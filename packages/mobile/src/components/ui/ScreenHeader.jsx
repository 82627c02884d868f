import { useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { leaveScreen } from '../../lib/navigation';
import { IconButton } from './Button';
import { Text } from './Text';

const BUTTON_WIDTH = 56;
const TITLE_LETTER_WIDTH = 16;

function BackButton({ back }) {
  const { t } = useTranslation();
  const goBack = useCallback(
    () => (typeof back === 'function' ? back() : leaveScreen(back === true ? '/' : back)),
    [back],
  );

  // Android's back button does the same. Left alone, it would close an app that a link opened.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const watch = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => watch.remove();
    }, [goBack]),
  );

  return <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} />;
}

export function ScreenHeader({ label, title, back, actions }) {
  // The header does not scroll, so a long title is set smaller.
  const room =
    useWindowDimensions().width - 40 - BUTTON_WIDTH * [back, actions].filter(Boolean).length;
  const isLong = title?.length * TITLE_LETTER_WIDTH > room;
  return (
    <View className="min-h-13 flex-row items-center gap-3 px-1">
      {back && <BackButton back={back} />}
      <View className="flex-1">
        {label ? (
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={isLong ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            numberOfLines={Math.min(title.split(/[ -]/).length, 3)}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
