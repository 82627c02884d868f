import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startStack } from './stack.js';

export { expect };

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

  async context({ context, errors }, use) {
    await use(watched(context, errors));
  },

  /**
   * `open(person, path, options)` is a page on a device of its own, signed in unless `person` is
   * null. The options are Playwright's for a context, and `view`: `admin` or `resident`.
   */
  async open({ browser, baseURL, errors }, use) {
    const devices = [];
    await use(async (person, path = '/', { view, ...options } = {}) => {
      const origins = person ? [{ origin: baseURL, localStorage: storageOf(person, view) }] : [];
      const device = await browser.newContext({
        storageState: { cookies: [], origins },
        ...options,
      });
      devices.push(watched(device, errors));
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

const watched = (context, errors) =>
  context
    .on('weberror', (thrown) => errors.note(thrown.error().stack || thrown.error().message))
    .on('console', (message) => {
      if (message.type() === 'error') errors.note(`${message.text()} ${message.location().url}`);
    });

/** What the app keeps in a browser once `person` has signed in, and picked a view. */
export function storageOf({ token, associationId, id, email, name, phone, locale }, view) {
  const kept = {
    'ograda.session': { token, user: { id, email, name, phone, locale } },
    ...(view && { [`ograda.choice.${id}`]: { associationId, view } }),
  };
  return Object.entries(kept).map(([key, value]) => ({ name: key, value: JSON.stringify(value) }));
}

/** Fails on anything that axe finds against WCAG 2.2 AA in what the page now shows. */
export async function expectAccessible(page, { except } = {}) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    {
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations'],
    },
  );
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(
    findings.filter((finding) => !except?.test(finding)),
    'accessibility',
  ).toEqual([]);
}
