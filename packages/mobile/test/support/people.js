export const USER = {
  id: 'user-1',
  name: 'Ioana Pop',
  email: 'ioana@example.com',
  phone: '+40721234567',
  locale: 'en',
  emailNotices: true,
};

/** An approved resident's membership, as `GET /me/memberships` lists it. */
export function aMembership({ association, subscription, home, ...membership } = {}) {
  return {
    id: 'membership-1',
    userId: USER.id,
    associationId: association?.id ?? 'association-1',
    role: 'resident',
    status: 'approved',
    unitLabel: 'Ap. 17',
    createdAt: '2026-01-05T10:00:00.000Z',
    association: {
      id: 'association-1',
      name: 'Teilor Residence',
      complexAddress: 'Str. Teilor 12, Iași',
      contactPhone: '+40232123456',
      unitCount: 200,
      billingMode: 'individual',
      iban: 'RO49AAAA1B31007593840000',
      pricePerMonthRon: 50,
      ...association,
    },
    subscription: { status: 'none', paidBy: null, validFrom: null, validTo: null, ...subscription },
    home: {
      unread: 0,
      documentStatus: null,
      plates: { total: 0, recognised: 0, notRecognised: 0 },
      passes: { active: 0, scheduled: 0 },
      tickets: { open: 0, unreadReplies: 0 },
      transferPending: false,
      announcement: null,
      moveRequest: null,
      waiting:
        membership.role === 'admin' ? { documents: 0, transfers: 0, tickets: 0, gate: 0 } : null,
      ...home,
    },
    ...membership,
  };
}
