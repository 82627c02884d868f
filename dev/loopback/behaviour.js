import { EventEmitter, once } from 'node:events';

/**
 * How a loopback server treats its callers: `normal`, `down` (it hangs up), `failing` (it reports
 * an error of its own), `rubbish`, or `slow` (it keeps them waiting until it is told otherwise,
 * and then does what they asked, even if they have given up).
 */
export function createBehaviour() {
  const changes = new EventEmitter().setMaxListeners(0);
  let current = 'normal';

  return {
    set(behaviour) {
      current = behaviour;
      changes.emit('change');
    },
    async forCall() {
      while (current === 'slow') await once(changes, 'change');
      return current;
    },
  };
}

export const FAULTS = ['down', 'failing', 'rubbish', 'slow'];
