import { freePort } from '../../dev/server/ports.js';
import { createThrowawayServer } from '../../dev/server/throwaway-server.js';
import { startWebServer } from './web-server.js';

/** The app, the dev server and an empty database, for one Playwright worker alone. */
export async function startStack(settings) {
  const port = await freePort();
  const appUrl = `http://127.0.0.1:${port}`;
  const server = createThrowawayServer();
  const api = await server.start({ PUBLIC_URL: appUrl, ...settings });
  const web = await startWebServer({ port, apiUrl: api.url });

  async function stop() {
    await web.close();
    await server.discard();
  }
  return { appUrl, api, stop };
}
