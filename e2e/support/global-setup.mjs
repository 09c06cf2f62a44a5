import { once } from 'node:events';
import { forkServerScript } from '../../dev/fork-server-script.mjs';
import { startStaticPreview } from '../../dev/preview/preview-server.mjs';

/** Starts the real server on a temporary database, and a production build of the preview. */
export default async function startServers() {
  const serverProcess = forkServerScript('dev/e2e-server.ts');
  const serverExit = once(serverProcess, 'exit');
  process.once('exit', () => serverProcess.kill());
  const [serverUrls] = await Promise.race([
    once(serverProcess, 'message'),
    serverExit.then(() => []),
  ]);
  if (!serverUrls) {
    throw new Error('The server exited during start-up');
  }
  const preview = await startStaticPreview(serverUrls);
  Object.assign(process.env, {
    E2E_API_URL: serverUrls.apiUrl,
    E2E_CONTROL_URL: serverUrls.controlUrl,
    E2E_PREVIEW_URL: preview.url,
  });

  return async () => {
    preview.stop();
    serverProcess.kill();
    await serverExit;
  };
}
