import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How Playwright is to start the machine's own Chromium. */
export function chromiumOptions(args = []) {
  const folders = process.env.PATH.split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-gpu', ...args] };
}
