import { ageOwnMembership } from '@ograda/shared/ageing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsRestoring } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useRead } from '../lib/reads';
import { useAged } from '../lib/use-aged';

const SHOWN_ON_HOME = [
  'association',
  'membership',
  'document',
  'plate',
  'pass',
  'payment',
  'ticket',
  'notification',
  'gate',
  'announcement',
  'move_request',
];

const MembershipContext = createContext(null);

/** The association and view that the user last chose: undefined until the device has said. */
function useRememberedChoice(userId) {
  const key = `ograda.choice.${userId}`;
  const [choice, setChoice] = useState();

  useEffect(() => {
    AsyncStorage.getItem(key).then((saved) => setChoice(JSON.parse(saved) ?? {}));
  }, [key]);

  const switchTo = useCallback(
    (associationId, view) => {
      setChoice({ associationId, view });
      AsyncStorage.setItem(key, JSON.stringify({ associationId, view }));
    },
    [key],
  );
  return [choice, switchTo];
}

export function MembershipProvider({ userId, children }) {
  const isRestoring = useIsRestoring();
  const [choice, switchTo] = useRememberedChoice(userId);
  const read = useRead('/me/memberships', { params: { limit: 200 }, entities: SHOWN_ON_HOME });
  const { data, error, isPaused, refetch } = useAged(read, ageOwnMembership);

  const value = useMemo(() => {
    const memberships = data?.items ?? [];
    const membershipIn = (id) => memberships.find(({ associationId }) => associationId === id);
    const membership = membershipIn(choice?.associationId) ?? memberships[0];
    const isApproved = membership?.status === 'approved';
    const isAdmin = isApproved && membership.role === 'admin';
    return {
      query: { data, error, isPaused, refetch },
      memberships,
      membershipIn,
      membership,
      association: membership?.association,
      isApproved,
      isAdmin,
      view: isAdmin && choice?.view !== 'resident' ? 'admin' : 'resident',
      switchTo,
    };
  }, [data, error, isPaused, refetch, choice, switchTo]);

  // Opening an association is what marks its member as active.
  useRead(`/associations/${value.association?.id}`, {
    enabled: Boolean(choice && value.association),
    persist: false,
  });

  if (isRestoring || !choice) return null;
  return <MembershipContext value={value}>{children}</MembershipContext>;
}

/**
 * `{ membership, association, isApproved, isAdmin, view, memberships, switchTo, query }`, and
 * `membershipIn(associationId)` for what a link opens in another of the user's associations.
 * `isAdmin` is the right, and `view` ('admin' or 'resident') is what the user chose to see.
 * Under `MembersOnly` and /admin there is always a membership.
 */
export const useMembership = () => useContext(MembershipContext);
