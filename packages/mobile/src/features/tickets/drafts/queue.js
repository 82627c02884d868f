import { reportCrash } from '../../../lib/crash-reports';
import { AppError } from '../../../lib/errors';
import { newId } from '../../../lib/ids';
import { currentSession, onSessionEnd } from '../../../lib/session';
import { createStore, useStore } from '../../../lib/store';
import {
  readStoredDrafts,
  removeStoredDraft,
  removeStoredDraftsOf,
  storeNewDraft,
  writeDraft,
} from './storage';

const drafts = createStore([]);

onSessionEnd(() => drafts.set([]));

/** The signed-in user's drafts, oldest first. */
export const useDrafts = () => useStore(drafts);

export const isOwnDraft = (draft) => draft.userId === currentSession()?.user.id;

// The device answers late, and by then someone else may have signed in.
function enqueue(arrivals) {
  const isNew = ({ id }) => !drafts.get().some((draft) => draft.id === id);
  const all = [...drafts.get(), ...arrivals.filter(isOwnDraft).filter(isNew)];
  drafts.set(all.sort((a, b) => a.createdAt.localeCompare(b.createdAt)));
}

export const restoreDrafts = async (userId) => enqueue(await readStoredDrafts(userId));

/** Every ticket starts as a draft, so no failure on its way can lose it. */
export async function addDraft({ userId, associationId }, fields, photos) {
  const createdAt = new Date().toISOString();
  const draft = { id: newId(), userId, associationId, createdAt, fields, photos, refusal: null };
  try {
    enqueue([await storeNewDraft(draft)]);
  } catch (error) {
    reportCrash(error);
    throw new AppError('draft_not_saved');
  }
}

const revise = ({ id }, changes) =>
  drafts.set(drafts.get().map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));

/** Has a draft tried again later: after a second at first, and after a minute at most. */
export function postponeDraft(draft) {
  const { failures = 0 } = draft;
  const waitMs = Math.min(2 ** failures, 60) * 1000;
  revise(draft, { failures: failures + 1, dueAt: Date.now() + waitMs });
}

export const hurryDraft = (draft) => revise(draft, { failures: 0, dueAt: 0 });

/** Sets a draft aside with the reason or, given null, puts it back in line. */
export async function setDraftRefusal(draft, refusal) {
  revise(draft, { refusal });
  await writeDraft({ ...draft, refusal });
}

export async function removeDraft(draft) {
  drafts.set(drafts.get().filter(({ id }) => id !== draft.id));
  await removeStoredDraft(draft);
}

/** For signing out and deleting the account. A session that merely ends leaves its drafts. */
export async function eraseDraftsOf(userId) {
  drafts.set([]);
  await removeStoredDraftsOf(userId);
}
