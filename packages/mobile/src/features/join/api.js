import { router } from 'expo-router';
import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { i18n } from '../../lib/i18n';
import { useRead } from '../../lib/reads';
import { toastDone } from '../../lib/toast';
import { useWrite } from '../../lib/writes';

/**
 * The association behind a code, or null if the code is not valid: as an answer, that replaces the
 * name that was kept. Each look at a wrong code counts toward a limit, so a screen looks once.
 */
export const useInvitation = (code) =>
  useRead(`/invite-codes/${code}`, {
    queryFn: ({ queryKey: [path] }) =>
      api
        .get(path)
        .catch((error) => (error.code === 'code_not_valid' ? null : Promise.reject(error))),
    enabled: Boolean(code),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

/** Joins by `{ code }` and opens that association: at Documents, unless already approved there. */
export function useJoinAssociation(options) {
  const { switchTo } = useMembership();
  return useWrite({
    send: (invite) => api.post('/memberships', invite),
    entities: ['membership'],
    onSuccess({ associationId, status }) {
      switchTo(associationId);
      if (status === 'pending') return router.replace('/documents');
      toastDone(i18n.t('join:alreadyMember'));
      router.dismissTo('/');
    },
    ...options,
  });
}
