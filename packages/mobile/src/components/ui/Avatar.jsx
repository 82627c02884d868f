import { View } from 'react-native';
import { useIsCramped } from '../use-cramped';
import { Text } from './Text';

function initials(name) {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** Decoration, which gives way to the words where they need its room. */
export function Avatar({ name, large }) {
  if (useIsCramped()) return null;
  const size = large ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <View aria-hidden className={`items-center justify-center rounded-full bg-accent-soft ${size}`}>
      <Text variant={large ? 'heading' : 'strong'} tone="accent" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

/** Someone, in a table. */
export function PersonCell({ name, detail }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}
