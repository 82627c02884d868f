import { createJobRunner } from './job-runner.js';
import { runWithServices } from './services.js';

await runWithServices(async (services) => {
  const runner = await createJobRunner(services);
  await runner.start();
  services.log.info('Worker running');
  return () => runner.stop();
});
