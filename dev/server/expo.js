import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const cli = join(
  dirname(require.resolve('expo/package.json')),
  require('expo/package.json').bin.expo,
);

export const DEV_APP = join(import.meta.dirname, '..');
export const RELEASE_APP = join(import.meta.dirname, '../../packages/mobile');

/** Left alone, the Expo CLI asks its servers for versions and downloads a debugger as it starts. */
const WITHOUT_NETWORK = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const spawnExpo = (project, args, env) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: project,
    env: { ...WITHOUT_NETWORK, ...process.env, ...env },
    stdio: 'inherit',
  });

export async function exportBundle(project, args) {
  const [code] = await once(spawnExpo(project, ['export', ...args]), 'exit');
  if (code !== 0) throw new Error(`expo export ${args.join(' ')} failed`);
}
