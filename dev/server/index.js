import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevServer } from './dev-server.js';
import { DEV_APP, spawnExpo } from './expo.js';
import { portFrom, whenListening } from './ports.js';
import { exitWithAdvice, SetupError } from './setup-error.js';
import { signInCodeIn } from './stand-ins/inbox.js';

const { 'with-app': withApp, phone } = parseArgs({
  options: { 'with-app': { type: 'boolean' }, phone: { type: 'boolean' } },
}).values;

await run().catch(exitWithAdvice);

async function run() {
  const host = phone ? networkAddress() : process.env.HOST || 'localhost';
  const port = await portFrom('PORT', 3000);
  const appPort = withApp ? await portFrom('APP_PORT', 8081) : process.env.APP_PORT || 8081;
  const apiUrl = `http://${host}:${port}`;
  const appUrl = `http://${phone ? host : 'localhost'}:${appPort}`;

  const server = await startDevServer(
    { PUBLIC_URL: appUrl, ...process.env, PORT: `${port}`, ...(phone && { HOST: '0.0.0.0' }) },
    { onMail: printSignInCode, onDemoStart: () => console.log('Making the demo data, this once…') },
  );

  const expoArgs = ['start', phone ? '--lan' : '--localhost', '--port', `${appPort}`];
  // Headless, the Expo CLI shows no QR code for the phone to scan.
  const expoEnv = { EXPO_PUBLIC_API_URL: apiUrl, ...(phone && { EXPO_UNSTABLE_HEADLESS: '0' }) };
  const app = withApp ? spawnExpo(DEV_APP, expoArgs, expoEnv) : null;

  const welcome = () => printWelcome({ apiUrl, appUrl, logins: server.logins });
  if (app) whenListening(appPort).then(welcome);
  else welcome();

  // In a terminal the Expo CLI reads the keyboard, so Ctrl+C may reach it alone.
  await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    app?.on('exit', resolve);
  });
  await Promise.all([app?.kill() && once(app, 'exit'), server.close()]);
  process.exit(app?.exitCode ?? 0);
}

function networkAddress() {
  const address =
    process.env.HOST ||
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new SetupError('This computer is on no network that a phone could share.');
  return address;
}

function printWelcome({ apiUrl, appUrl, logins }) {
  const rows = [
    withApp && ['The app', appUrl],
    withApp && phone && ['In Expo Go', appUrl.replace('http:', 'exp:')],
    ['The API', apiUrl],
    ['Inbox, gate and clock', `${apiUrl}/dev`],
  ].filter(Boolean);
  const table = (lines) => lines.map(([name, value]) => `  ${name.padEnd(24)}${value}`).join('\n');

  console.log(`\nOgrada is running.\n\n${table(rows)}\n`);
  console.log('Sign in with any address. No mail is sent: each code is printed here.\n');
  if (logins.length > 0)
    console.log(`${table(logins.map(({ email, about }) => [email, about]))}\n`);
  if (phone) console.log('Anyone on this network can read those codes at /dev.\n');
  else if (withApp) console.log('For a phone on the same network: npm run dev -- --phone\n');
}

function printSignInCode(message) {
  const code = signInCodeIn(message);
  if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
}
