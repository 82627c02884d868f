import { test as base, expect } from '@playwright/test';
import { createDevices } from './devices.js';
import { startStack } from './stack.js';

export { expect };
export { expectAccessible } from './accessibility.js';

export const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  devices: [({ browser }, use) => use(createDevices(browser)), { scope: 'worker' }],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  /** As in the API's tests: `newAdmin`, `newResident`, `gate`, `clock`, `mailer`, `runJobs`… */
  async api({ stack: { api } }, use) {
    await use(api);
    api.clock.set(new Date());
    api.gate.answerAll('recognised');
    api.mailer.setDown(false);
  },

  /** What the pages logged or threw. Any that `errors.allow(pattern)` did not name fail the test. */
  // eslint-disable-next-line no-empty-pattern -- As above.
  async errors({}, use) {
    const seen = [];
    const allowed = [];
    await use({ note: (text) => seen.push(text), allow: (pattern) => allowed.push(pattern) });
    const unexpected = seen.filter((text) => !allowed.some((pattern) => pattern.test(text)));
    expect(unexpected, 'errors in the browser').toEqual([]);
  },

  /**
   * `open(person, path, options)` is a page on a device of its own, signed in unless `person` is
   * null. The options are Playwright's for a context, and `view`: `admin` or `resident`.
   */
  async open({ devices, viewport, errors }, use) {
    const lent = [];
    await use(async (person, path = '/', { view, ...options } = {}) => {
      const page = await devices.lend({ viewport, ...options });
      lent.push({ page, stopWatching: watch(page.context(), errors) });
      if (person) await page.evaluate(store, storageOf(person, view));
      await page.goto(path);
      return page;
    });
    for (const { stopWatching } of lent) stopWatching();
    await Promise.all(lent.map(({ page }) => devices.takeBack(page)));
  },
});

/** Notes what a device's pages throw or log as an error, until the function returned is called. */
function watch(device, errors) {
  const onThrow = (thrown) => errors.note(thrown.error().stack || thrown.error().message);
  const onLog = (message) => {
    if (message.type() === 'error') errors.note(`${message.text()} ${message.location().url}`);
  };
  device.on('weberror', onThrow).on('console', onLog);
  return () => device.off('weberror', onThrow).off('console', onLog);
}

const store = (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value));

/** What the app keeps in a browser once `person` has signed in, and picked a view. */
export function storageOf({ token, associationId, id, email, name, phone, locale }, view) {
  const kept = {
    'ograda.session': { token, user: { id, email, name, phone, locale } },
    ...(view && { [`ograda.choice.${id}`]: { associationId, view } }),
  };
  return Object.entries(kept).map(([key, value]) => ({ name: key, value: JSON.stringify(value) }));
}
