import { router, useSegments } from 'expo-router';
import { useMembership } from '../../contexts/Membership';
import { AppError } from '../../lib/errors';
import { toastError } from '../../lib/toast';
import { TAB_PLACES, wayToTabs } from '../navigation/places';
import { useReadNotification } from './api';
import { lookUpKind } from './kinds';

/** Marks a notification as read, and opens what it is about in its own association. */
export function useOpenNotification() {
  const { memberships, association, view, switchTo } = useMembership();
  const markRead = useReadNotification();
  const toTabs = wayToTabs(useSegments());

  return (notification) => {
    const { id, associationId, readAt } = notification;
    if (!readAt) markRead.run(id);
    if (!memberships.some((membership) => membership.associationId === associationId)) {
      toastError(new AppError('no_longer_member'));
      return;
    }
    const href = lookUpKind(notification).href(notification);
    const keepsView = associationId === association.id && !href.startsWith('/admin');
    switchTo(associationId, keepsView ? view : undefined);
    router[TAB_PLACES.some((tab) => tab.href === href) ? toTabs : 'push'](href);
  };
}
