/** Each reason that a look-up can give, and whether the gate then opens. */
export const OPENS_FOR = {
  resident: true,
  guest: true,
  entered_elsewhere: true,
  not_removed_yet: true,
  checking: false,
  not_recognised: false,
  pass_scheduled: false,
  pass_expired: false,
  pass_revoked: false,
  unknown: false,
};

/** Why the gate opens for a car or does not, from what `findCar` knows of it. */
export function reasonFor({ isResident, passStatus, isPassAtGate, gateState, answer, owned }) {
  if (answer === 'present') {
    if (isResident) return 'resident';
    if (isPassAtGate) return 'guest';
    if (!owned) return 'entered_elsewhere';
    // A plate that still has its label has only just lost its reason, and is about to be removed.
    if (!gateState) return 'not_removed_yet';
  }
  if (isResident || passStatus === 'active') {
    return gateState === 'not_recognised' ? gateState : 'checking';
  }
  return passStatus ? `pass_${passStatus}` : 'unknown';
}

const CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

/** Every number with one character changed, added or left out. */
export function nearNumbers(number) {
  const near = new Set();
  for (let place = 0; place <= number.length; place += 1) {
    const head = number.slice(0, place);
    for (const character of ['', ...CHARACTERS]) {
      near.add(head + character + number.slice(place));
      near.add(head + character + number.slice(place + 1));
    }
  }
  near.delete(number);
  return [...near];
}
