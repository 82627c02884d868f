import { isValidElement, memo } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LINE = 'flex-row items-center gap-4 px-6 py-3';

const rowId = (tableId, index) => tableId + index;

/** The list draws the rows outside this element, so the table claims them by their ids. */
export const TableHead = memo(function TableHead({ columns, tableId, rowCount }) {
  const rowIds = Array.from({ length: rowCount }, (_, index) => rowId(tableId, index));
  return (
    <Box role="table" aria-owns={rowIds.join(' ')}>
      <Box role="row" className={`${LINE} min-h-12 rounded-t-card bg-card`}>
        {columns.map(({ label, flex = 1 }) => (
          <Box key={label} role="columnheader" style={{ flex }}>
            <Text variant="label">{label}</Text>
          </Box>
        ))}
      </Box>
    </Box>
  );
});

export function TableRow({ tableId, index, item, columns, href, onPress }) {
  const [Line, action] =
    href || onPress ? [Touchable, { href, onPress: () => onPress?.(item) }] : [Box];
  return (
    <Line
      id={rowId(tableId, index)}
      role="row"
      className={`${LINE} min-h-16 rounded-card web:!-outline-offset-2`}
      {...action}
    >
      {columns.map(({ label, flex = 1, render }) => {
        const content = render(item);
        return (
          <Box key={label} role="cell" style={{ flex }} className="gap-1">
            {isValidElement(content) || Array.isArray(content) ? content : <Text>{content}</Text>}
          </Box>
        );
      })}
    </Line>
  );
}
