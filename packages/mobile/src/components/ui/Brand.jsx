import { Image } from 'expo-image';
import { View } from 'react-native';
import { Text } from './Text';

const MARK = require('../../../assets/images/mark.svg');

export function Brand() {
  return (
    <View accessible role="img" aria-label="Ograda" className="flex-row items-center gap-2">
      <Image source={MARK} accessibilityLabel="" style={{ width: 32, height: 32 }} />
      <Text variant="heading" allowFontScaling={false}>
        ograda
      </Text>
    </View>
  );
}
