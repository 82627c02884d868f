import { Platform } from 'react-native';
import { api } from '../../packages/mobile/src/lib/api';
import { currentSession } from '../../packages/mobile/src/lib/session';

const POLL_MS = 5000;

/** A `PushChannel` with no vendor: it finds what is new by reading the notification list. */
export const pollingPushChannel = {
  register: () =>
    api.put('/me/push-tokens', {
      token: `polling-${Platform.OS}-${currentSession().user.id}`,
      platform: Platform.OS,
    }),

  onMessage(listener) {
    let known;
    let stopped = false;

    async function poll() {
      const page = await api.get('/notifications', { params: { limit: 10 } }).catch(() => null);
      if (!page || stopped) return;
      const fresh = page.items.filter(({ id, readAt }) => known && !known.has(id) && !readAt);
      known = new Set(page.items.map(({ id }) => id));
      fresh.reverse().forEach((notification) => listener(notification));
    }

    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => {
      stopped = true;
      clearInterval(timer);
    };
  },
};
