import { useDeferredValue, useMemo } from 'react';

export const SCREENFUL = 10;

/**
 * New rows are drawn in slices of time, between which typing and scrolling go on.
 * Until then the old rows keep what drew them, as they may be of another kind. Those of another
 * search or filter are cut to a screenful, since a list replaces all that it has drawn at once.
 */
export function useDeferredRows(query, rows, { renderRow, columns, rowHref, onRowPress }) {
  const { readKey, isPlaceholderData } = query;
  const drawn = useDeferredValue(
    useMemo(
      () => ({ rows, readKey, isPlaceholderData, renderRow, columns, rowHref, onRowPress }),
      [rows, readKey, isPlaceholderData, renderRow, columns, rowHref, onRowPress],
    ),
  );
  const areLeaving = isPlaceholderData || drawn.isPlaceholderData || drawn.readKey !== readKey;
  return { ...drawn, areLeaving, rows: areLeaving ? drawn.rows.slice(0, SCREENFUL) : drawn.rows };
}
