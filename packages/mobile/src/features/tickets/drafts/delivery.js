import { AppError, isTemporary } from '../../../lib/errors';
import { i18n } from '../../../lib/i18n';
import { refreshEntities } from '../../../lib/query-client';
import { createStore, useStore } from '../../../lib/store';
import { toastDone, toastError } from '../../../lib/toast';
import { postMultipart } from '../../../lib/upload';
import { hurryDraft, isOwnDraft, postponeDraft, removeDraft, setDraftRefusal } from './queue';
import { isDraftStored } from './storage';

const underWay = createStore(null);

export const useIsSendingDraft = () => useStore(underWay) !== null;

/** How much of a draft has gone out, from 0 to 1, or null while it is not being sent. */
export function useDraftProgress(draft) {
  const upload = useStore(underWay);
  return upload?.id === draft.id ? upload.progress : null;
}

async function upload({ id, associationId, fields, photos }, signal) {
  if (photos.some(({ uri }) => !uri)) throw new AppError('photo_missing');

  const onProgress = (progress) => underWay.set({ id, progress });
  onProgress(0);
  try {
    await postMultipart(`/associations/${associationId}/tickets`, {
      fields: { ...fields, id },
      files: { photos: photos.map((photo) => ({ ...photo, type: 'image/jpeg' })) },
      onProgress,
      signal,
    });
    // The ticket takes the draft's place in the list with no gap between them.
    await refreshEntities(['ticket']);
  } finally {
    underWay.set(null);
  }
}

async function handleFailure(draft, error) {
  const { code, limit, status } = error;
  if (status === 401) return;
  if (isTemporary(error) || limit === 'requests') {
    if (status && !draft.failures) toastError(error, () => hurryDraft(draft));
    postponeDraft(draft);
  } else {
    toastError(new AppError('draft_refused'));
    await setDraftRefusal(draft, { code, limit });
  }
}

/** One try at sending a draft. Cut short by `signal`, it leaves the draft as it was. */
export async function deliverDraft(draft, signal) {
  // Another tab of the browser may have sent or discarded it.
  if (!(await isDraftStored(draft))) return removeDraft(draft);
  if (signal.aborted || !isOwnDraft(draft)) return;

  try {
    await upload(draft, signal);
  } catch (error) {
    return signal.aborted ? undefined : handleFailure(draft, error);
  }
  if (isOwnDraft(draft)) toastDone(i18n.t('tickets:sent'));
  await removeDraft(draft);
}
