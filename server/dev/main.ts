import { startWorker } from '../src/bootstrap.js';
import { exitWithError } from '../src/common/run-entry-point.js';
import { COLLABORATOR_EMAIL, DEMO_EMAIL, SeedClient } from './seed/seed-client.js';
import { seedDemoWorkspace } from './seed/seed-demo-workspace.js';
import { startDevServer } from './start-dev-server.js';
import { stopOnSignal } from './stop-on-signal.js';

async function main(): Promise<void> {
  const server = await startDevServer(process.env);
  const worker = await startWorker(server.config);
  stopOnSignal(async () => {
    await worker.close();
    await server.stop();
  });

  const owner = await SeedClient.signIn(server, { email: DEMO_EMAIL });
  if (!owner.session.user.isOnboarded) {
    await seedDemoWorkspace(owner, await SeedClient.signIn(server, { email: COLLABORATOR_EMAIL }));
  }
  server.fakes.smtp.onMessage = message =>
    console.log(`Mail to ${message.to?.[0]?.address}: ${message.subject}`);
  console.log(`API      ${server.url}`);
  process.send?.('ready');
}

main().catch(exitWithError);
