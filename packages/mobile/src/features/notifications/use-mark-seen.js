import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../../lib/api';
import { useOnline } from '../../lib/connection';
import { refreshEntities } from '../../lib/query-client';
import { useUnreadTotal } from './api';

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** While something is on show, what was notified about it counts as read. */
export function useMarkSeen({ refId, kind, associationId }, isLoaded = true) {
  const isFocused = useIsFocused();
  const inForeground = useInForeground();
  const online = useOnline();
  const unread = useUnreadTotal();
  const isOnShow = isLoaded && isFocused && inForeground && online;

  useEffect(() => {
    if (!isOnShow || !unread) return;
    // What could not be marked stays unread, which needs no message.
    api.post('/notifications/read', { refId, kind, associationId }).then(
      () => refreshEntities(['notification']),
      () => {},
    );
  }, [refId, kind, associationId, isOnShow, unread]);
}
