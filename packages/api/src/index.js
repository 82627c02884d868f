import { assembleServer } from './server.js';
import { runWithServices } from './services.js';

await runWithServices(async (services) => {
  const app = await assembleServer(services);
  await app.listen({ host: services.config.HOST, port: services.config.PORT });
  return () => app.close();
});
