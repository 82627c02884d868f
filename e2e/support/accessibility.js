import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** In the page: what axe finds against WCAG 2.2 AA. */
async function findViolations() {
  async function check(within, runOnly) {
    const options = { runOnly, resultTypes: ['violations'], elementRef: true, selectors: false };
    const { violations } = await window.axe.run(within, options);
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => ({ id, ...node })));
  }

  // A control on its way under the tab bar is measured where a thumb would first scroll it to.
  async function checkInFullView({ id, element }) {
    const positions = new Map();
    for (let box = element; box; box = box.parentElement) positions.set(box, box.scrollTop);
    element.scrollIntoView({ block: 'center' });
    const found = await check(element, [id]);
    for (const [box, top] of positions) box.scrollTop = top;
    return found;
  }

  const findings = [];
  for (const found of await check(document, [
    'wcag2a',
    'wcag2aa',
    'wcag21a',
    'wcag21aa',
    'wcag22aa',
  ])) {
    findings.push(...(found.id === 'target-size' ? await checkInFullView(found) : [found]));
  }
  return findings.map(({ id, html, failureSummary }) => `${id}: ${html}\n${failureSummary}`);
}

/** Fails on anything that axe finds in what the page now shows. */
export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  expect(await page.evaluate(findViolations), 'accessibility').toEqual([]);
}
