const LEARNING_MS = 3000;
const STATE_FOR = { recognised: 'present', not_recognised: 'rejected', silent: 'pending' };

/**
 * A barrier that answers as it is told to. Everything that it knows is in `memory`, a plain object
 * that can be saved as JSON and handed back in.
 */
export function createTestGate(clock, memory = { answer: 'recognised', sites: {} }) {
  const siteOf = (id) => (memory.sites[id] ??= { connected: true, plates: {}, answers: {} });

  const entryFor = (answer) =>
    answer === 'recognised'
      ? { state: 'pending', presentAt: clock.now().getTime() + LEARNING_MS }
      : { state: STATE_FOR[answer], presentAt: null };

  function stateOf(entry) {
    if (entry.presentAt && entry.presentAt <= clock.now()) entry.state = 'present';
    return entry.state;
  }

  function reach(id) {
    if (memory.answer === 'down') throw new Error('The gate is down');
    return siteOf(id);
  }

  const held = (site) =>
    Object.entries(siteOf(site).plates).map(([plate, entry]) => ({ plate, state: stateOf(entry) }));

  function answerPlate(site, plate, answer) {
    const { plates, answers } = siteOf(site);
    answers[plate] = answer;
    if (plates[plate]) Object.assign(plates[plate], { state: STATE_FOR[answer], presentAt: null });
  }

  return {
    list: async (site) => (reach(site).connected ? held(site) : null),

    async put(site, plate, { validUntil } = {}) {
      const { connected, plates, answers } = reach(site);
      if (!connected) throw new Error('The site is not connected');
      if (!plates[plate] || plates[plate].state === 'rejected') {
        plates[plate] = entryFor(memory.answer);
      }
      if (answers[plate]) answerPlate(site, plate, answers[plate]);
      plates[plate].validUntil = validUntil ? new Date(validUntil).toISOString() : null;
      return stateOf(plates[plate]);
    },

    async remove(site, plate) {
      delete reach(site).plates[plate];
    },

    memory,
    held,
    answerPlate,
    validUntil: (site, plate) => siteOf(site).plates[plate]?.validUntil,

    /** Applies to plates sent from now on, and to those that have so far met with silence. */
    answerAll(answer) {
      memory.answer = answer;
      if (answer === 'down') return;
      for (const { plates, answers } of Object.values(memory.sites)) {
        for (const [plate, entry] of Object.entries(plates)) {
          const unanswered = entry.state === 'pending' && !entry.presentAt && !answers[plate];
          if (unanswered) Object.assign(entry, entryFor(answer));
        }
      }
    },

    /** An entry that someone made at the barrier itself. */
    typeIn(site, plate) {
      siteOf(site).plates[plate] = { state: 'present', presentAt: null, validUntil: null };
    },

    forget(site, plate) {
      delete siteOf(site).plates[plate];
      delete siteOf(site).answers[plate];
    },

    isConnected: (site) => siteOf(site).connected,
    setConnected(site, connected) {
      siteOf(site).connected = connected;
    },
  };
}
