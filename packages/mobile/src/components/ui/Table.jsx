import { isValidElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LINE = 'flex-row items-center gap-4 px-6 py-3';

/** The list draws the rows outside this element, so the table claims them by their ids. */
export function TableHead({ columns, rowIds }) {
  return (
    <View role="table" aria-owns={rowIds.join(' ')}>
      <View role="row" className={`${LINE} min-h-12 rounded-t-card bg-card`}>
        {columns.map(({ label, flex = 1 }) => (
          <View key={label} role="columnheader" style={{ flex }}>
            <Text variant="label">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function TableRow({ id, item, columns, href, onPress }) {
  const [Line, action] =
    href || onPress ? [Touchable, { href, onPress: () => onPress?.(item) }] : [View];
  return (
    <Line
      id={id}
      role="row"
      className={`${LINE} min-h-16 rounded-card web:!-outline-offset-2`}
      {...action}
    >
      {columns.map(({ label, flex = 1, render }) => {
        const content = render(item);
        return (
          <View key={label} role="cell" style={{ flex }} className="gap-1">
            {isValidElement(content) || Array.isArray(content) ? content : <Text>{content}</Text>}
          </View>
        );
      })}
    </Line>
  );
}
