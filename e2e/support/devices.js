import { BLANK_PAGE } from './web-server.js';

/** In the page: `page.clock` and `page.routeWebSocket` replace these, and cannot be undone. */
const isUntouched = () =>
  [Date, WebSocket].every((made) =>
    Function.prototype.toString.call(made).includes('[native code]'),
  );

/** Takes all that a journey left off a page's device. Resolves to whether it is as good as new. */
async function wipe(page) {
  if (page.isClosed()) return false;
  const device = page.context();
  for (const tab of device.pages()) if (tab !== page) await tab.close();
  await Promise.all([
    ...[page, device].map((routed) => routed.unrouteAll({ behavior: 'ignoreErrors' })),
    device.setOffline(false),
    device.setGeolocation(null),
    device.clearPermissions(),
  ]);
  await page.goto(BLANK_PAGE);

  const chromium = await device.newCDPSession(page);
  const { origin } = new URL(page.url());
  await chromium.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await chromium.send('Page.resetNavigationHistory');
  await chromium.detach();
  await page.mouse.move(0, 0);
  return page.evaluate(isUntouched);
}

/**
 * Lends out blank pages, each in a browser context of its own. A page that has run the app before
 * starts it in a third of the time, so those with the usual settings are wiped and lent again.
 */
export function createDevices(browser) {
  const spares = [];
  const usual = new WeakSet();

  async function newPage(settings) {
    const page = await (await browser.newContext(settings)).newPage();
    await page.goto(BLANK_PAGE);
    return page;
  }

  return {
    async lend({ viewport, permissions, ...settings }) {
      if (Object.keys(settings).length > 0) return newPage({ viewport, permissions, ...settings });

      const page = spares.pop() ?? (await newPage());
      usual.add(page);
      await page.setViewportSize(viewport);
      if (permissions) await page.context().grantPermissions(permissions);
      return page;
    },

    async takeBack(page) {
      if (usual.has(page) && (await wipe(page))) spares.push(page);
      else await page.context().close();
    },
  };
}
