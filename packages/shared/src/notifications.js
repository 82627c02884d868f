/** Each kind of notification, and what its `refId` is the id of. */
export const NOTIFICATION_REFS = {
  // For an approval in person there is no document, and it is the membership's id.
  doc_decided: 'document',
  doc_new: 'member',
  membership: 'membership',
  plate_state: 'plate',
  pass: 'pass',
  gate: 'association',
  // An admin's notice under collective billing carries the association's id instead.
  sub_expiring: 'subscription',
  sub_expired: 'subscription',
  // A resident's notice of a collective payment carries the association's id instead.
  payment: 'payment',
  transfer_waiting: 'payment',
  iban_changed: 'association',
  ticket_new: 'ticket',
  ticket_reply: 'ticket',
  ticket_status: 'ticket',
  announcement: 'announcement',
  move_request: 'move_request',
};
