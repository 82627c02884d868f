import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

const SOONEST_MS = 5000;
const LATEST_MS = 60 * 60 * 1000;

// One that has passed is asked about ever less often: the API's clock may be far from the phone's.
const waitFor = (moment, now) => (moment > now ? moment - now : Math.max(now - moment, SOONEST_MS));

function ageAnswer(answer, age, { since, now }) {
  let wait = Infinity;
  function hasCome(moment) {
    wait = Math.min(wait, waitFor(moment, now), LATEST_MS);
    return since < moment && moment <= now;
  }
  const aged = answer?.items
    ? { ...answer, items: answer.items.map((item) => age(item, hasCome)) }
    : answer && age(answer, hasCome);
  return { data: replaceEqualDeep(answer, aged), dueAt: now + wait };
}

/**
 * A read, of one thing or a list, whose statuses end with time. At such a moment it is read again,
 * and until the API has answered `age`, from `@ograda/shared/ageing`, says what follows.
 */
export function useAged(query, age) {
  const { data: answer, dataUpdatedAt, isPaused, refetch } = query;
  const [wokenAt, setWokenAt] = useState(0);
  // What the API said after the moment outranks the phone's clock, for as long as it can be asked.
  const since = isPaused ? 0 : dataUpdatedAt;
  const { data, dueAt } = useMemo(
    () => ageAnswer(answer, age, { since, now: Math.max(wokenAt, Date.now()) }),
    [answer, age, since, wokenAt],
  );

  // Timers stand still while the device sleeps.
  useEffect(() => focusManager.subscribe(() => setWokenAt(Date.now())), []);

  useEffect(() => {
    if (!Number.isFinite(dueAt)) return undefined;
    const timer = setTimeout(() => {
      setWokenAt(dueAt);
      if (focusManager.isFocused()) refetch({ cancelRefetch: false });
    }, dueAt - Date.now());
    return () => clearTimeout(timer);
  }, [dueAt, refetch]);

  return { ...query, data };
}
