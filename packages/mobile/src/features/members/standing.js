import { daysFromToday, formatDay, formatDaysAgo } from '../../lib/format';

// How a member stands, as the props of status pills.

export const isLiveMember = ({ status }) => status === 'pending' || status === 'approved';

export const memberName = (t, { user }) => user.name ?? t('nameless');

const pendingPill = (t, { createdAt }) => {
  const count = -daysFromToday(createdAt);
  return {
    tone: 'waiting',
    label: count > 0 ? t('pill.pendingFor', { count }) : t('pill.pending'),
  };
};

const REASON_PILLS = {
  pending_long: pendingPill,
  subscription_expired: (t, { subscription }) => ({
    tone: 'problem',
    label: t('pill.expired', { when: formatDaysAgo(subscription.validTo) }),
  }),
  plate_not_recognised: (t) => ({ tone: 'problem', label: t('pill.plate') }),
};

const reasonPills = (t, member, pills = REASON_PILLS) =>
  member.contactReasons.map((reason) => pills[reason](t, member));

/** For beside `subscriptionPill`, which already gives the day. */
export const briefReasonPills = (t, member) =>
  reasonPills(t, member, {
    ...REASON_PILLS,
    subscription_expired: () => ({ tone: 'problem', label: t('filter.expired') }),
  });

/** Whether the member is let in, and paid for. A hired administrator has nothing to pay. */
export function subscriptionPill(t, member) {
  const { status, validTo } = member.subscription;
  if (member.status === 'pending') return { tone: 'waiting', label: t('pill.pending') };
  if (status === 'none') {
    return member.role === 'admin' && !member.unitLabel ? null : { label: t('pill.unpaid') };
  }
  return status === 'active'
    ? { tone: 'good', label: t('pill.until', { day: formatDay(validTo) }) }
    : { tone: 'problem', label: t('pill.ended', { day: formatDay(validTo) }) };
}

/** The reasons to contact a member, or else their subscription. */
export function standingPills(t, member) {
  if (member.contactReasons.length > 0) return reasonPills(t, member);
  return [member.status === 'pending' ? pendingPill(t, member) : subscriptionPill(t, member)];
}

/** What sets a member apart from a resident with the app, if anything. */
export function memberKind(t, { role, user }) {
  if (role === 'admin') return t('roles.admin');
  return user.hasAccount ? null : t('noAccount');
}
