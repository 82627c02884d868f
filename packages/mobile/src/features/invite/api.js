import { api } from '../../lib/api';
import { useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['association'];
const pathOf = (associationId) => `/associations/${associationId}/invite-code`;

export const useInviteCode = (associationId) => useRead(pathOf(associationId), { entities });

export const useRegenerateCode = (associationId, options) =>
  useWrite({ send: () => api.post(pathOf(associationId)), entities, ...options });
