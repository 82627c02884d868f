import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useHasLargeText, useIsWide } from '../../theme';
import { useSurface } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice among `options` of `{ value, label, count? }`. `label` names the group.
 * They wrap, or with `scroll` keep to one line that runs to a phone's edges. `even` sets short labels
 * in columns of one width.
 */
export function Chips({ label, options, value, onChange, scroll, even }) {
  const isWide = useIsWide();
  const restingFill = useSurface() === 'page' ? 'bg-card' : 'bg-sunken';
  const wraps = useHasLargeText() || isWide || !scroll;
  const width = even ? 'grow basis-1/5 phone:basis-[14%]' : 'px-3.5';

  const scroller = useRef(null);

  // Part of the chip before it stays in view, to show that the line scrolls.
  const reveal = ({ nativeEvent: { layout } }) =>
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - 120), animated: false });

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${wraps ? 'flex-wrap' : 'px-4 py-1'}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onLayout={(event) => chosen && reveal(event)}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-sheet ${width} ${chosen ? 'bg-ink' : restingFill}`}
          >
            <Text variant="strong" tone={chosen ? 'page' : 'ink'}>
              {option.count == null ? option.label : `${option.label} · ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  if (wraps) return chips;
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
