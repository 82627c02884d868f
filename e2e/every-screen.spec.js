import { DEMO_SETTINGS, demoCast } from './screens/cast.js';
import { SCREEN_LIST, unlistedRoutes } from './screens/list.js';
import { createGuide } from './screens/tour.js';
import { expect, expectAccessible, test as base } from './support/journey.js';
import { startStack } from './support/stack.js';

const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const stack = await startStack(DEMO_SETTINGS);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test('axe finds nothing on any screen, and the console stays clean', async ({
  api,
  open,
  errors,
}) => {
  test.setTimeout(SCREEN_LIST.length * 8000);
  // The draft is written offline.
  errors.allow(/net::ERR_INTERNET_DISCONNECTED/);
  expect(unlistedRoutes(), 'route files that e2e/screens/list.js leaves out').toEqual([]);
  const { people, things } = await demoCast(api);

  for (const [role, person] of Object.entries(people)) {
    const page = await open(person, '/', { view: person?.view });
    const guide = createGuide(page, things);
    await guide.settle();
    for (const screen of SCREEN_LIST.filter((listed) => listed.role === role)) {
      await test.step(screen.name, async () => {
        await guide.show(screen);
        await expectAccessible(page);
      });
    }
    await page.close();
  }
});
