import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../theme';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Layer } from './Layer';
import { Surface } from './surface';
import { Text } from './Text';
import { useKeyboardOpen } from './use-keyboard';

function Rising({ children }) {
  const [drop] = useState(() => new Animated.Value(40));
  useEffect(() => {
    Animated.timing(drop, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [drop]);
  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY: drop }] }}>
      {children}
    </Animated.View>
  );
}

export function SheetFrame({ title, text, footer, overlays, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const keyboardOpen = useKeyboardOpen();

  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          style={{ paddingTop: insets.top + 24 }}
          className={`flex-1 items-center ${isWide ? 'justify-center pb-6' : 'justify-end'}`}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
            className="absolute inset-0 bg-scrim"
          />
          <View className="w-full max-w-sheet shrink">
            <Rising>
              <View
                style={{ paddingBottom: keyboardOpen || isWide ? 4 : Math.max(insets.bottom, 4) }}
                className={`shrink border-sunken bg-page ${isWide ? 'rounded-sheet border' : 'rounded-t-sheet border-t'}`}
              >
                <Surface value="page">
                  <View className="flex-row items-center gap-3 pb-1 pl-5 pr-4 pt-4">
                    <Text
                      variant="heading"
                      role="heading"
                      aria-level={2}
                      maxFontSizeMultiplier={1.35}
                      className="flex-1"
                    >
                      {title}
                    </Text>
                    <IconButton icon={X} label={t('close')} onPress={() => void onClose()} />
                  </View>
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-3 px-4 pb-4 pt-2"
                  >
                    {text ? <Text className="px-1">{text}</Text> : null}
                    {children}
                  </ScrollView>
                  {footer && <Footer className="px-4 pb-3">{footer}</Footer>}
                </Surface>
              </View>
            </Rising>
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlays}
    </Layer>
  );
}
