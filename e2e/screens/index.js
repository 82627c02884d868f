import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import buildWeb from '../support/build-web.js';
import { chromiumOptions } from '../support/chromium.js';
import { startStack } from '../support/stack.js';
import { DEMO_SETTINGS, demoCast, emptyCast } from './cast.js';
import { SCREEN_LIST, unlistedRoutes } from './list.js';
import { photograph } from './photograph.js';
import { writeContactSheets, writeReadmePictures } from './sheets.js';
import { VARIANT_LIST } from './variants.js';

const OUTPUT = join(import.meta.dirname, '../../screenshots');

function fail(message) {
  console.error(message);
  process.exit(1);
}

function chosen(list, names) {
  const known = list.map(({ name }) => name);
  const wanted = names?.split(',') ?? known;
  const unknown = wanted.find((name) => !known.includes(name));
  if (unknown !== undefined) fail(`"${unknown}" is not one of: ${known.join(', ')}`);
  return list.filter(({ name }) => wanted.includes(name));
}

const { values } = parseArgs({
  options: { screen: { type: 'string' }, variant: { type: 'string' } },
});
const chosenScreens = chosen(SCREEN_LIST, values.screen);
const chosenVariants = chosen(VARIANT_LIST, values.variant);

const unlisted = unlistedRoutes();
if (unlisted.length > 0) fail(`Add a screen to e2e/screens/list.js for: ${unlisted.join(', ')}`);

// A step needs data and a connection, and an empty association has no things to open.
const canShow = ({ state }, { path, step }) =>
  !(state && step) && !(state === 'empty' && path.includes('{'));

async function shootVariant(studio, { people, things }, variant) {
  const folder = join(OUTPUT, variant.name);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  // People go side by side, and variants in turn, since an account has one language at a time.
  const tours = Object.entries(people).map(async ([role, person]) => {
    const taken = [];
    const screens = chosenScreens.filter(
      (screen) => screen.role === role && canShow(variant, screen),
    );
    if (screens.length === 0) return taken;
    for await (const shot of photograph(studio, { person, things, screens, variant })) {
      taken.push(shot);
      await writeFile(join(folder, `${shot.name}.png`), shot.image);
      if (shot.flaws.length > 0)
        console.log(`${variant.name}/${shot.name}: ${shot.flaws.join('; ')}`);
    }
    return taken;
  });
  const shots = (await Promise.all(tours)).flat();

  await writeContactSheets(shots, variant.viewport, join(folder, '_sheet'));
  await writeReadmePictures(variant, new Map(shots.map((shot) => [shot.name, shot.forReadme])));
  console.log(`${shots.length} screens in screenshots/${variant.name}`);
}

await buildWeb();
const { appUrl, api, stop } = await startStack(DEMO_SETTINGS);
let browser;
try {
  browser = await chromium.launch(chromiumOptions());
  const [demo, empty] = [await demoCast(api), await emptyCast(api)];
  for (const variant of chosenVariants) {
    await shootVariant({ browser, appUrl }, variant.state === 'empty' ? empty : demo, variant);
  }
} finally {
  await browser?.close();
  await stop();
}
