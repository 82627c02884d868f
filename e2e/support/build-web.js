import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_APP, exportBundle } from '../../dev/server/expo.js';

export const WEB_BUNDLE = join(DEV_APP, 'dist');

/** Playwright's global set-up: exports the app, from its dev entry point, once for all workers. */
export default async function buildWeb() {
  if (process.env.REUSE_BUNDLE && existsSync(join(WEB_BUNDLE, 'index.html'))) return;
  await exportBundle(DEV_APP, ['--platform', 'web', '--no-minify']);
}
