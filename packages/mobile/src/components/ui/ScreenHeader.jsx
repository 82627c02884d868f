import { useFocusEffect, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { leaveScreen } from '../../lib/navigation';
import { IconButton } from './Button';
import { askToDiscard } from './Confirmation';
import { Text } from './Text';

function BackButton({ back, dirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnStep = typeof back === 'function';
  const intercepts = Boolean(dirty) || isOwnStep;

  const leave = useCallback(async () => {
    if (isOwnStep) back();
    else if (!dirty || (await askToDiscard())) leaveScreen(back === true ? '/' : back);
  }, [back, dirty, isOwnStep]);

  // The swipe on iOS and the back button on Android must not skip what this button does.
  useEffect(() => navigation.setOptions({ gestureEnabled: !intercepts }), [navigation, intercepts]);
  useFocusEffect(
    useCallback(() => {
      if (!intercepts || Platform.OS !== 'android') return undefined;
      const watch = BackHandler.addEventListener('hardwareBackPress', () => Boolean(leave()));
      return () => watch.remove();
    }, [intercepts, leave]),
  );

  return <IconButton icon={ChevronLeft} label={t('back')} onPress={() => void leave()} />;
}

export function ScreenHeader({ label, title, back, dirty, actions }) {
  // The header does not scroll, so a long title is set smaller.
  const isLong = title?.length > useWindowDimensions().width / 18;
  return (
    <View className="min-h-13 flex-row items-center gap-3 px-1">
      {back && <BackButton back={back} dirty={dirty} />}
      <View className="flex-1">
        {label ? (
          <Text variant="label" numberOfLines={1}>
            {label}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={isLong ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            numberOfLines={3}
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
