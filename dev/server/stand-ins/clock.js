/** A clock that can be moved, and runs on from wherever it is put. */
export function createSettableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(date) {
      offsetMs = new Date(date) - Date.now();
    },
    advance(ms) {
      offsetMs += ms;
    },
  };
}
