import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { handToastDown } from '../../lib/toast';
import { Button, IconButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// Presses go through it, so that it never holds up the next step.
function Done({ text }) {
  return (
    <View className="pointer-events-none w-full max-w-sheet items-center px-4">
      <Card dark flush role="alert" className="max-w-full flex-row items-center gap-2 px-4 py-3">
        <Icon icon={Check} size={18} />
        <Text variant="strong" className="shrink">
          {text}
        </Text>
      </Card>
    </View>
  );
}

// It stays for a while, so it lies below the header and leaves the way back free.
function Problem({ text, retry }) {
  const { t } = useTranslation();

  function tryAgain() {
    Toast.hide();
    retry();
  }

  return (
    <View className="mt-16 w-full max-w-sheet px-4">
      <Card dark flush role="alert" className="flex-row items-start gap-3 py-1.5 pl-4 pr-1">
        <View className="h-11 justify-center">
          <Icon icon={TriangleAlert} />
        </View>
        <View className="flex-1 items-start gap-2.5 py-3">
          <Text variant="strong">{text}</Text>
          {retry && <Button small variant="plain" label={t('retry')} onPress={tryAgain} />}
        </View>
        <IconButton variant="bare" icon={X} label={t('dismiss')} onPress={() => Toast.hide()} />
      </Card>
    </View>
  );
}

const LAYOUTS = {
  message: ({ isVisible, props }) =>
    isVisible && (props.problem ? <Problem {...props} /> : <Done {...props} />),
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  useEffect(() => handToastDown, []);
  return <Toast type="message" config={LAYOUTS} topOffset={top + 12} />;
}
