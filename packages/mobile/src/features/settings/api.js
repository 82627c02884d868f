import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../lib/api';
import { useOnline } from '../../lib/connection';
import { doubtMembership, queryClient, refreshEntities } from '../../lib/query-client';
import { useRead } from '../../lib/reads';
import { rememberUser, useUser } from '../../lib/session';
import { useWrite } from '../../lib/writes';

async function changeUser(changes) {
  const user = await api.patch('/me', changes);
  // A slow read from before the change must not undo it.
  await queryClient.cancelQueries({ queryKey: ['/me'] });
  await rememberUser(user);
}

export const useChangeUser = (options) => useWrite({ send: changeUser, ...options });

export const useLeaveAssociation = (options) =>
  useWrite({
    async send(membershipId) {
      await api.delete(`/memberships/${membershipId}`);
      doubtMembership(membershipId);
    },
    entities: ['membership'],
    ...options,
  });

/** The user, with what they changed on another device. */
export function useFreshUser() {
  const { data } = useRead('/me', { persist: false, gcTime: 0 });
  useEffect(() => {
    if (data) rememberUser(data);
  }, [data]);
  return useUser();
}

/** Keeps `User.locale`, in which the API words its texts, on the app's language. */
export function useLocaleOnAccount({ locale }) {
  const { language } = useTranslation().i18n;
  const online = useOnline();

  useEffect(() => {
    if (!online || locale === language) return;
    // A failure is made good at the next start or reconnect.
    changeUser({ locale: language }).then(
      () => refreshEntities(['all']),
      () => {},
    );
  }, [online, locale, language]);
}
