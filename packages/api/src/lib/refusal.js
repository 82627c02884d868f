const REFUSALS = {
  invalid: [400, 'The request is not valid.'],
  code_not_valid: [400, 'Code not valid'],
  receipt_not_valid: [400, 'The store does not confirm this purchase.'],
  statement_unreadable: [400, 'The statement cannot be read.'],
  signed_out: [401, 'Sign in first.'],
  not_allowed: [403, 'You are not allowed to do this.'],
  proof_needed: [403, 'The membership has to be approved first.'],
  not_found: [404, 'Not found.'],
  plate_taken: [409, 'This plate is already registered in the association.'],
  plate_limit: [409, 'The membership has as many plates as it may.'],
  pass_limit: [409, 'The membership has as many open passes as it may.'],
  last_admin: [409, 'An association must keep at least one admin.'],
  wrong_billing_mode: [409, "The association's billing mode does not allow this payment."],
  method_unavailable: [409, 'This way to pay is not available here.'],
  transfer_pending: [409, 'Another transfer is still pending.'],
  already_decided: [409, 'This has already been decided.'],
  ticket_closed: [409, 'The ticket is closed.'],
  id_taken: [409, 'This id belongs to something else.'],
  too_large: [413, 'This is too large.'],
  file_type: [415, 'This kind of file is not accepted.'],
  too_many: [429, 'Too many tries. Wait, then try again.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is not available now. Try again shortly.'],
};

export const REFUSAL_CODES = Object.keys(REFUSALS);

/** An error meant for the client. `details` (`message`, `fields`, `limit`) go into its answer. */
export class Refusal extends Error {
  constructor(code, { cause, retryAfterSeconds, ...details } = {}) {
    const [status, message] = REFUSALS[code];
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.answer = { error: { code, message, ...details } };
  }
}

/** For `.catch()` on a call to something outside, without which the request cannot go on. */
export function refuseAsUnavailable(cause) {
  throw new Refusal('unavailable', { cause });
}
