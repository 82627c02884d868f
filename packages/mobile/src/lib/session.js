import { createStore, useStore } from './store';
import { vault } from './vault';

const KEY = 'ograda.session';

/** `{ token, user }`, or null when signed out. */
const session = createStore(null);

export const currentSession = session.get;
export const useSession = () => useStore(session);
export const useUser = () => useSession()?.user;

export async function restoreSession() {
  // A keychain that came from another phone's backup cannot be read: the user signs in again.
  session.set(
    await vault
      .read(KEY)
      .then(JSON.parse)
      .catch(() => null),
  );
}

export async function beginSession({ token, user }) {
  session.set({ token, user });
  await vault.write(KEY, JSON.stringify({ token, user }));
}

export async function rememberUser(user) {
  if (session.get()?.user.id === user.id) await beginSession({ ...session.get(), user });
}

/** Forgets the session and what was cached for it. Drafts stay. */
export async function endSession() {
  session.set(null);
  await vault.erase(KEY);
}

export const onSessionEnd = (listener) => session.subscribe((next) => next || listener());
