import { useEffect } from 'react';
import { useOnline } from '../../../lib/connection';
import { reportCrash } from '../../../lib/crash-reports';
import { deliverDraft, useIsSendingDraft } from '../drafts/delivery';
import { restoreDrafts, useDrafts } from '../drafts/queue';

const dueAt = (draft) => draft.dueAt ?? 0;

/** Sends the user's drafts one at a time whenever there is a connection, under any screen. */
export function DraftSender({ userId }) {
  const isSending = useIsSendingDraft();
  // An upload can itself make a slow connection look dead, so one under way is left to go on.
  const maySend = useOnline() || isSending;
  const [next] = useDrafts()
    .filter((draft) => !draft.refusal)
    .sort((a, b) => dueAt(a) - dueAt(b));

  useEffect(() => {
    restoreDrafts(userId).catch(reportCrash);
  }, [userId]);

  useEffect(() => {
    if (!maySend || !next) return undefined;
    const attempt = new AbortController();
    const send = () => deliverDraft(next, attempt.signal).catch(reportCrash);
    const timer = setTimeout(send, Math.max(0, dueAt(next) - Date.now()));
    return () => {
      clearTimeout(timer);
      attempt.abort();
    };
  }, [maySend, next]);

  return null;
}
