import { ROWS_PER_PAGE } from '@ograda/shared/limits';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { api } from './api';
import { useOnline } from './connection';

/**
 * GET `path`, fetched again whenever one of `entities` changes. Its key is `[path, params]`.
 * `persist: false` keeps the answer off the device. Other options go to `useQuery`.
 */
export function useRead(path, { params = {}, entities, persist, ...options } = {}) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => api.get(path, { params }),
    meta: { entities, persist },
    ...options,
  });
}

const joinPages = ({ pages }) => ({
  ...pages[0],
  items: pages.flatMap((page) => page.items),
  lastSkipped: pages.findLastIndex((page) => page.skipped),
});

/** The first and last page around the rows in view: every page, until a list says where it is. */
function useNearPages(rowsPerPage = ROWS_PER_PAGE) {
  const [page, setPage] = useState(null);
  const onRowsInView = useCallback(
    ({ viewableItems: [top] }) => top && setPage(Math.floor(top.index / rowsPerPage)),
    [rowsPerPage],
  );
  const [first, last] = page === null ? [0, Infinity] : [Math.max(page - 1, 0), page + 1];
  return { first, last, onRowsInView };
}

/**
 * The same for a list of `{ items, next }`. `data.items` holds the pages loaded so far.
 * A list that calls `onRowsInView` refetches only the pages near those rows. Earlier ones are
 * skipped until they come near again, and later ones are dropped.
 */
export function usePagedRead(
  path,
  { params = {}, entities, persist = !params.q, ...options } = {},
) {
  const online = useOnline();
  const { first, last, onRowsInView } = useNearPages(params.limit);

  function readPage(context) {
    const { client, queryKey, pageParam } = context;
    const loaded = client.getQueryData(queryKey);
    const place = loaded?.pages[first] ? loaded.pageParams.indexOf(pageParam) : -1;
    if (place >= 0 && place < first) return { ...loaded.pages[place], skipped: true };
    // Reading the signal adds a listener to it, which a skipped page does not need.
    return api.get(path, { params: { ...params, cursor: pageParam }, signal: context.signal });
  }

  const query = useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: readPage,
    initialPageParam: null,
    getNextPageParam: (page, pages) => (pages.length > last ? null : page.next),
    select: joinPages,
    // Rows stay while a search or filter loads. Offline it does not load, and they would mislead.
    placeholderData: (rows, query) => (online && query?.queryKey[0] === path ? rows : undefined),
    meta: { entities, persist },
    ...options,
  });

  const { data, refetch } = query;
  const nearsSkipped = data?.lastSkipped >= first;
  useEffect(() => {
    if (nearsSkipped) refetch();
  }, [nearsSkipped, first, refetch]);

  return { ...query, readKey: hashKey([path, params]), onRowsInView };
}
