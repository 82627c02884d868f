import { queryClient } from './query-client';

/** The items of a paged read, as the cache holds it. */
const itemsOfPages = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** The latest that any cached list of a `collection`, such as 'tickets', has said of one item. */
export const findListed = (collection, id) =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [path] }) => path.endsWith(`/${collection}`) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => itemsOfPages(state.data))
    .find((item) => item.id === id);
