import { storageOf } from '../support/journey.js';
import { findTextFlaws } from './flaws.js';
import { enlargeText, reportFontScale } from './large-text.js';
import { isInReadme } from './sheets.js';
import { createGuide, PATIENCE_MS } from './tour.js';

/** In the page: how much of the sheet or screen on show is scrolled out of view. */
function hiddenHeight() {
  const within = document.querySelector('[role=dialog]') ?? document.body;
  const scrollers = [...within.querySelectorAll('div')].filter(
    (box) => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
}

async function openDevice({ browser, appUrl }, person, variant) {
  const { viewport, locale, colorScheme, fontScale, state } = variant;
  const origins = person ? [{ origin: appUrl, localStorage: storageOf(person, person.view) }] : [];
  const device = await browser.newContext({
    viewport,
    locale,
    colorScheme,
    hasTouch: true,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Bucharest',
    storageState: { cookies: [], origins },
  });
  if (fontScale) await reportFontScale(device, fontScale);
  if (state === 'failing') {
    // Without the memberships, every screen would show one and the same failure.
    await device.route(/\/api\/(?!me\/memberships|socket\.io)/, (route) =>
      route.fulfill({ status: 503, json: { error: { code: 'unavailable' } } }),
    );
  }
  return device;
}

/** Yields a shot of each of `screens` as one person sees it, on a screen made up to twice as tall. */
export async function* photograph(studio, { person, things, screens, variant }) {
  const { viewport, fontScale = 1 } = variant;
  const device = await openDevice(studio, person, variant);
  const page = await device.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  const guide = createGuide(page, things);
  await page.goto(studio.appUrl);
  await guide.settle();

  if (variant.state === 'offline') {
    for (const screen of screens) await guide.show(screen);
    await device.setOffline(true);
  }

  for (const screen of screens) {
    await page.setViewportSize(viewport);
    await guide.show(screen);
    await page.evaluate(enlargeText, fontScale);
    const forReadme = isInReadme(variant, screen) && (await page.screenshot());

    const height = viewport.height + Math.min(await page.evaluate(hiddenHeight), viewport.height);
    if (height > viewport.height) {
      await page.setViewportSize({ ...viewport, height });
      await guide.settle();
      await page.evaluate(enlargeText, fontScale);
    }
    const flaws = await page.evaluate(findTextFlaws);
    yield { name: screen.name, height, flaws, forReadme, image: await page.screenshot() };
  }
  await device.close();
}
