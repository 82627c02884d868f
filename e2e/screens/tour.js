import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RELEASE_APP } from '../../dev/server/expo.js';

const STILL_MS = 100;
export const PATIENCE_MS = 90_000;

/** Matches the start of a control's name, given as `feature:key.path`. */
function wordsFor(key, language) {
  const [feature, path] = key.split(':');
  const texts = JSON.parse(readFileSync(join(RELEASE_APP, `locales/${language}/${feature}.json`)));
  const text = path.split('.').reduce((within, name) => within[name], texts);
  const pieces = text.split(/\{\{.+?\}\}/).map((piece) => piece.replace(/[.?()+]/g, '\\$&'));
  return new RegExp(`^${pieces.join('.+')}`);
}

/** In the page: resolves once nothing has changed for a moment, with whether all has loaded. */
function comeToRest(stillMs) {
  return new Promise((resolve) => {
    const rest = () => {
      changes.disconnect();
      // What opened a sheet may stay busy behind it.
      const onShow = document.querySelector('[role=dialog]') ?? document;
      const isLoading = onShow.querySelector('[role=progressbar], [aria-busy=true]');
      const hasPictures = [...document.images].every((image) => image.complete);
      const isPressed = onShow.querySelector('[role=button]:active');
      resolve(Boolean(document.querySelector('main')) && !isLoading && !isPressed && hasPictures);
    };
    let timer = setTimeout(rest, stillMs);
    const changes = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(rest, stillMs);
    });
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

/** In the page: the router follows the browser's history, so the app need not load again. */
function goTo(path) {
  history.replaceState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

/** Leads a loaded page from screen to screen of the list. */
export function createGuide(page, things) {
  const asked = new Set();
  page
    .on('request', (request) => request.url().includes('socket.io') || asked.add(request))
    .on('requestfinished', (request) => asked.delete(request))
    .on('requestfailed', (request) => asked.delete(request));

  async function settle() {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await page.evaluate(comeToRest, STILL_MS)) || asked.size > 0) {
      if (Date.now() > deadline) throw new Error(`${page.url()} does not finish loading`);
    }
  }

  const nameOf = async (key) => wordsFor(key, await page.locator('html').getAttribute('lang'));

  async function control(key) {
    const name = await nameOf(key);
    return page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first();
  }

  const tap = async (key) => (await control(key)).tap();
  const fill = async (key, text) =>
    page.getByRole('textbox', { name: await nameOf(key) }).fill(text);

  let clearUp;

  async function show({ path, step }) {
    if (clearUp) await clearUp().then(settle);
    // A sheet may still be open.
    await page.keyboard.press('Escape');
    await page.evaluate(
      goTo,
      path.replace(/\{(\w+)\}/, (_, thing) => things[thing]),
    );
    await settle();
    clearUp = await step?.({ page, control, tap, fill, things });
    if (step) await settle();
  }

  return { show, settle };
}
