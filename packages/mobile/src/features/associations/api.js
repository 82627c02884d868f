import { api } from '../../lib/api';
import { useWrite } from '../../lib/writes';

export const useRegisterAssociation = (options) =>
  useWrite({
    send: (association, id) => api.post('/associations', { ...association, id }),
    entities: ['association'],
    ...options,
  });

/** Sends only what differs from `association`, so that another admin's change is not undone. */
export const useChangeAssociation = (association, options) =>
  useWrite({
    send(settings) {
      const changes = Object.entries(settings).filter(
        ([name, value]) => value !== association[name],
      );
      return api.patch(`/associations/${association.id}`, Object.fromEntries(changes));
    },
    entities: ['association'],
    ...options,
  });
