import { api } from '../../lib/api';
import { useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['plate'];

// A new plate then appears beside the button that added it.
const oldestFirst = ({ items }) => [...items].reverse();

export const usePlates = (membershipId) =>
  useRead(`/memberships/${membershipId}/plates`, { entities, select: oldestFirst });

export const useAddPlate = (membershipId, options) =>
  useWrite({
    send: (plate, id) => api.post(`/memberships/${membershipId}/plates`, { ...plate, id }),
    entities,
    fieldFor: { plate_taken: 'number', plate_limit: 'number' },
    ...options,
  });

export const useRetryPlate = (id, options) =>
  useWrite({ send: () => api.post(`/plates/${id}/retry`), entities, ...options });

export const useDeletePlate = (id, options) =>
  useWrite({ send: () => api.delete(`/plates/${id}`), entities, ...options });
