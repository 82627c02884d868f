import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useHasLargeText } from '../use-cramped';
import { FILLS, Icon } from './Icon';
import { Surface } from './surface';
import { Text } from './Text';

const ICONS = { good: Check, waiting: Clock, problem: TriangleAlert, accent: Info };

/** `tone`: good, waiting, problem, accent or neutral. */
export function StatusPill({ tone = 'neutral', icon = ICONS[tone], label }) {
  const [fill, ink] = FILLS[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-field px-2.5 py-1 ${fill}`}
    >
      <Surface value="card">
        {icon && <Icon icon={icon} tone={ink} size={15} />}
        <Text variant="strong" tone={ink} className="shrink">
          {label}
        </Text>
      </Surface>
    </View>
  );
}

export const PillLine = ({ children }) => (
  <View className="shrink flex-row flex-wrap gap-1.5">{children}</View>
);

/** A banner in the same tones. Its children are the next step. `large` is for a screen's answer. */
export function Notice({ tone = 'accent', icon = ICONS[tone], title, text, large, children }) {
  const [fill, ink] = FILLS[tone];
  const isLarge = useHasLargeText();
  return (
    <View role="status" className={`gap-3 rounded-card p-4 ${fill}`}>
      <Surface value="page">
        <View className={isLarge ? 'gap-1' : 'flex-row gap-3'}>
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
