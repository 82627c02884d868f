import { View } from 'react-native';
import { Text } from './Text';

/** A small upper-case label over its children. */
export function Section({ label, action, children }) {
  return (
    <View className="gap-2.5 pt-2.5">
      <View className="flex-row items-center justify-between gap-3 pl-1">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {label}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
