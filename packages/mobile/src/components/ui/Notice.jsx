import { View } from 'react-native';
import { useHasLargeText } from '../../theme';
import { Icon } from './Icon';
import { Surface } from './surface';
import { Text } from './Text';
import { FILLS, TONE_ICONS } from './tones';

/** A banner in the same tones. Its children are the next step. `large` is for a screen's answer. */
export function Notice({ tone = 'accent', icon = TONE_ICONS[tone], title, text, large, children }) {
  const [fill, ink] = FILLS[tone];
  const hasLargeText = useHasLargeText();
  return (
    <View role="status" className={`gap-3 rounded-card p-4 ${fill}`}>
      <Surface value="page">
        <View className={hasLargeText ? 'gap-1' : 'flex-row gap-3'}>
          {icon && (
            <View className="pt-px">
              <Icon icon={icon} tone={ink} size={large ? 26 : 20} />
            </View>
          )}
          <View className="shrink gap-0.5">
            {title ? (
              <Text variant={large ? 'heading' : 'row'} tone={ink}>
                {title}
              </Text>
            ) : null}
            {text ? <Text tone={ink}>{text}</Text> : null}
          </View>
        </View>
        {children}
      </Surface>
    </View>
  );
}
