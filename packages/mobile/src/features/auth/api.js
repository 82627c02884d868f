import { api } from '../../lib/api';
import { i18n } from '../../lib/i18n';
import { beginSession, endSession } from '../../lib/session';
import { useWrite } from '../../lib/writes';

export const useRequestCode = (options) =>
  useWrite({
    send: ({ email }) => api.post('/auth/code', { email, locale: i18n.language }),
    ...options,
  });

export const useCodeSignIn = (options) =>
  useWrite({
    send: (emailAndCode) => api.post('/auth/verify', emailAndCode),
    onSuccess: beginSession,
    ...options,
  });

export const useAppleSignIn = () =>
  useWrite({ send: (identity) => api.post('/auth/apple', identity), onSuccess: beginSession });

/** The device forgets the session even when the API cannot be told. */
export async function signOutHere() {
  await api.delete('/auth/session', { timeout: 4000 }).catch(() => {});
  await endSession();
}
