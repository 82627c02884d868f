import { api } from '../../lib/api';
import { useRead } from '../../lib/reads';
import { shareApiFile } from '../../lib/share';
import { transferFile } from '../../lib/transfers';
import { postMultipart } from '../../lib/upload';
import { useWrite } from '../../lib/writes';
import { PDF_TYPE } from './pdf';

const entities = ['document', 'membership'];

export const useProofs = (membershipId) =>
  useRead(`/memberships/${membershipId}/documents`, { entities });

/** A proof's file, for as long as it is on show. */
export const useProofBlob = (path) =>
  useRead(path, {
    queryFn: () => transferFile({ url: path, responseType: 'blob' }),
    persist: false,
    gcTime: 0,
    staleTime: 'static',
  });

export const downloadPdfProof = (path, name) =>
  shareApiFile(path, { name: `${name}.pdf`, type: PDF_TYPE });

/** Saves the flat first, so that the admin never sees the proof without it. */
export const useSendProof = (membership, { onProgress, ...options }) =>
  useWrite({
    async send({ unitLabel = membership.unitLabel, type, file }, id) {
      const path = `/memberships/${membership.id}`;
      onProgress(0);
      if (unitLabel !== membership.unitLabel) await api.patch(path, { unitLabel });
      return postMultipart(`${path}/documents`, {
        fields: { id, type },
        files: { file },
        onProgress,
      });
    },
    entities,
    fieldFor: { file_type: 'file', too_large: 'file' },
    ...options,
  });

export const useDecideProof = (documentId, options) =>
  useWrite({
    send: (decision) => api.patch(`/documents/${documentId}`, decision),
    entities,
    ...options,
  });
