import { api } from '../../lib/api';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['gate'];

// An answer from the gate that changes nothing is not announced.
const LAST_ANSWER_REFRESH_MS = 60_000;

const gatePath = (associationId) => `/associations/${associationId}/gate`;

const entryPath = (associationId, number) =>
  `${gatePath(associationId)}/plates/${encodeURIComponent(number)}`;

export const useGateOverview = (associationId) =>
  useRead(gatePath(associationId), { entities, refetchInterval: LAST_ANSWER_REFRESH_MS });

export const useGateEntries = (associationId, list) =>
  usePagedRead(`${gatePath(associationId)}/plates`, {
    params: { list },
    entities,
    // One list's rows must never show with another's buttons.
    placeholderData: undefined,
  });

export const useGateAnswer = (associationId, number, options) =>
  useWrite({
    send: (answer) => api.put(entryPath(associationId, number), { answer }),
    entities,
    ...options,
  });

export const useTakeOffGate = (associationId, number, options) =>
  useWrite({ send: () => api.delete(entryPath(associationId, number)), entities, ...options });

export const useUndoTick = (associationId, number, options) =>
  useWrite({
    send: () => api.delete(`${entryPath(associationId, number)}/tick`),
    entities,
    ...options,
  });
