import { focusManager, matchQuery, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isTemporary } from './errors';
import { onSessionEnd } from './session';
import { toastError } from './toast';

const KEPT_PAGES = 4;
const GATHER_MS = 20;
const LONGEST_WAIT_MS = 2000;
const OWN_MEMBERSHIPS = { queryKey: ['/me/memberships'] };

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A screen with nothing to show has its own error state, and the Offline bar covers the rest.
    onError(error, query) {
      if (error.status >= 500 && query.state.data !== undefined) {
        toastError(error, () => refreshEntities(['all']));
      }
    },
  }),
  defaultOptions: {
    queries: { gcTime: Infinity, retry: (failures, error) => failures < 1 && isTemporary(error) },
    // A write fails at once when offline, so that none goes out later by surprise.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSessionEnd(() => queryClient.clear());

/** Any answer as it is, but a long list without its far end. */
export function withoutFarPages(data) {
  if (!(data?.pageParams?.length > KEPT_PAGES)) return data;
  return {
    pages: data.pages.slice(0, KEPT_PAGES),
    pageParams: data.pageParams.slice(0, KEPT_PAGES),
  };
}

// A list is refetched page by page, so one that has been left starts short again.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = queryClient.getQueryData(query.queryKey);
  const kept = withoutFarPages(data);
  if (kept !== data) queryClient.setQueryData(query.queryKey, kept);
});

export function watchForeground() {
  const watch = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => watch.remove();
}

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function refetch(filters) {
  // An answer that is already on its way may be from before the change.
  await queryClient.cancelQueries(filters);
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    queryClient.invalidateQueries(filters).then(() => resolve(clearTimeout(timer)));
  });
}

const showing = (entities) => ({
  predicate: ({ meta }) =>
    entities.has('all') || Boolean(meta?.entities?.some((entity) => entities.has(entity))),
});

let gathering = null;
let isMembershipInDoubt = false;
let lastRound = Promise.resolve();

/**
 * Refetches each query that names one of these in `meta.entities`, or every query for 'all'.
 * A burst of changes shares one round. Resolves when the screens have the new data.
 */
export function refreshEntities(entities) {
  if (!gathering) {
    const round = (gathering = new Set());
    lastRound = lastRound.then(async () => {
      await pause(GATHER_MS);
      if (isMembershipInDoubt) {
        await refetch(OWN_MEMBERSHIPS);
        await pause(GATHER_MS);
      }
      isMembershipInDoubt = false;
      gathering = null;
      await refetch(showing(round));
    });
  }
  entities.forEach((entity) => gathering.add(entity));
  return lastRound;
}

/**
 * For a change that may have ended one of the user's memberships. The next round reads them
 * first, so that the screens of an association that is gone close instead of asking it again.
 */
export function doubtMembership(membershipId) {
  isMembershipInDoubt ||= queryClient
    .getQueriesData(OWN_MEMBERSHIPS)
    .some(([, data]) => data?.items.some(({ id }) => id === membershipId));
}

const lastMemberships = new WeakMap();

const isKeptIn = (memberships) => (held) =>
  memberships.some(({ id, role }) => id === held.id && (role === held.role || role === 'admin'));

// An answer does not say by which right it was read. So when one is lost, and its screens have
// closed, the device keeps only what is on show.
queryClient.getQueryCache().subscribe(async ({ query }) => {
  if (!matchQuery(OWN_MEMBERSHIPS, query) || !query.state.data) return;
  const { items } = query.state.data;
  const before = lastMemberships.get(query) ?? [];
  lastMemberships.set(query, items);
  if (before.every(isKeptIn(items))) return;

  await refreshEntities([]);
  queryClient.removeQueries({ predicate: (other) => other.getObserversCount() === 0 });
});
