import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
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

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** The same for a list of `{ items, next }`. `data.items` holds every page loaded so far. */
export function usePagedRead(
  path,
  { params = {}, entities, persist = !params.q, ...options } = {},
) {
  const online = useOnline();
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    // Rows stay while a search or filter loads. Offline it does not load, and they would mislead.
    placeholderData: (rows, query) => (online && query?.queryKey[0] === path ? rows : undefined),
    meta: { entities, persist },
    ...options,
  });
}
