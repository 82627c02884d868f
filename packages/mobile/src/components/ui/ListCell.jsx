import { createContext, memo, useContext } from 'react';
import { View } from 'react-native';
import { Box } from './Box';
import { Hairline } from './Card';
import { Surface } from './surface';
import { TableRow } from './Table';

/** How a list draws its `count` rows: by `renderRow`, or as a table's if it has a `tableId`. */
export const ListDrawing = createContext(null);

/** One row's slice of the card that the rows make together. */
const Slice = memo(function Slice({ first, last, item, renderRow, ...table }) {
  const corners = `${first ? 'rounded-t-card' : ''} ${last ? 'rounded-b-card' : ''}`;
  return (
    <Box className={`bg-card web:contain-content ${corners}`}>
      {!first && <Hairline />}
      <Surface value="card">
        {table.columns ? <TableRow item={item} {...table} /> : renderRow(item)}
      </Surface>
    </Box>
  );
});

function ListRow({ item, index }) {
  const { count, renderRow, tableId, columns, rowHref, onRowPress } = useContext(ListDrawing);
  return (
    <Slice
      item={item}
      first={index === 0 && !tableId}
      last={index === count - 1}
      {...(tableId
        ? { columns, tableId, index, href: rowHref?.(item), onPress: onRowPress }
        : { renderRow })}
    />
  );
}

export const renderListRow = ({ item, index }) => <ListRow item={item} index={index} />;

/** Holds what `renderListRow` gives. A browser's list would draw every cell again to add one. */
export const ListCell = memo(
  function ListCell({ onLayout, onFocusCapture, children }) {
    return (
      <View onLayout={onLayout} onFocusCapture={onFocusCapture}>
        {children}
      </View>
    );
  },
  (before, now) => before.item === now.item && before.index === now.index,
);
