import { useCallback, useContext, useEffect, useId, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, View } from 'react-native';
import { useColors, useIsWide } from '../../theme';
import { Button } from './Button';
import { PACE } from './list-pace';
import { ListCell, ListDrawing, renderListRow } from './ListCell';
import { hasAnswer, QueryView } from './QueryView';
import { GUTTER, ListEndSpace } from './Screen';
import { Skeleton } from './States';
import { TableHead } from './Table';
import { SCREENFUL, useDeferredRows } from './use-deferred-rows';
import { useRefreshControl } from './use-refresh';

const NO_ROWS = [];

// As a flex box, it would lay all its rows out again whenever one is added.
const STACK = Platform.select({ web: { display: 'block' } });

function NextPage({ query }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.muted} />;
  }
  if (!query.hasNextPage || query.isPaused) return null;
  return <Button small variant="quiet" label={t('showMore')} onPress={query.fetchNextPage} />;
}

/** A FlatList refuses a new `onViewableItemsChanged`, though its list may switch to another read. */
function useSteadyListener(listener) {
  const latest = useRef();
  useEffect(() => {
    latest.current = listener;
  });
  return useCallback((event) => latest.current?.(event), []);
}

/**
 * A `usePagedRead` as rows in a card, virtualised and loading on scroll, with all its states.
 * It is the child of a `<Screen scroll={false}>`. A long list keeps `renderRow` and `columns`
 * the same between renders, so that a new page draws only its own rows.
 *
 * @param {object} props
 * @param {(item: object) => React.ReactNode} props.renderRow Usually a `Row`.
 * @param {React.ReactNode} props.empty Shown when the list has no items.
 * @param {React.ReactNode} [props.header] Search, chips or cards above the rows; `footer` is below.
 * @param {{ label: string, flex?: number, render: Function }[]} [props.columns] A table, on a laptop.
 * @param {(item: object) => string} [props.rowHref] Where a table's row leads; or use `onRowPress`.
 * @param {object[]} [props.items] In place of the query's own, to add drafts for example.
 */
export function PagedList({ query, items, empty, header, footer, ...drawing }) {
  const endSpace = useContext(ListEndSpace);
  const refreshControl = useRefreshControl();
  const latest = items ?? (hasAnswer(query) ? query.data.items : NO_ROWS);
  const drawn = useDeferredRows(query, latest, drawing);
  const { rows, renderRow, columns, rowHref, onRowPress } = drawn;
  const count = rows.length;
  const id = useId();
  const tableId = useIsWide() && columns ? id : null;
  const onRowsInView = useSteadyListener(query.onRowsInView);
  const listDrawing = useMemo(
    () => ({ count, renderRow, tableId, columns, rowHref, onRowPress }),
    [count, renderRow, tableId, columns, rowHref, onRowPress],
  );

  // Read while rendering: a query reports changes only to the fields that a render has read.
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError && !drawn.areLeaving;

  return (
    <ListDrawing value={listDrawing}>
      <FlatList
        strictMode
        data={rows}
        renderItem={renderListRow}
        CellRendererComponent={ListCell}
        initialNumToRender={SCREENFUL}
        {...PACE}
        onEndReached={canLoadMore ? () => query.fetchNextPage() : undefined}
        onEndReachedThreshold={2}
        onViewableItemsChanged={onRowsInView}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ ...STACK, paddingHorizontal: GUTTER, paddingBottom: endSpace }}
        ListHeaderComponent={
          <View className="pt-1">
            {header && <View className="gap-3 pb-3">{header}</View>}
            {tableId && count > 0 && (
              <TableHead columns={columns} tableId={tableId} rowCount={count} />
            )}
          </View>
        }
        ListEmptyComponent={
          <View>
            <QueryView query={query}>{() => (latest.length > 0 ? <Skeleton /> : empty)}</QueryView>
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pt-3">
            <NextPage query={query} />
            {footer}
          </View>
        }
      />
    </ListDrawing>
  );
}
