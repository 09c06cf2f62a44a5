// Starts the API with its worker, Metro for phones, and the browser preview. Ctrl+C stops all three.
import './node20-polyfill.cjs';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { forkServerScript, ROOT_DIRECTORY } from './fork-server-script.mjs';
import { startLivePreview } from './preview/preview-server.mjs';

const ports = {
  PORT: Number(process.env.PORT || 3000),
  METRO_PORT: Number(process.env.METRO_PORT || 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8080),
};
// Without --host, Metro listens on every interface and still accepts its debugger from localhost.
const metroHostOptions = process.env.HOST === '0.0.0.0' ? [] : ['--host', '127.0.0.1'];
const childProcesses = [];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function checkPortIsFree(variableName, port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Set ${variableName} to a free port.`),
  );
  await once(server.close(), 'close');
}

function superviseProcess(childProcess) {
  childProcesses.push(childProcess);
  childProcess.once('exit', exitCode => process.exit(exitCode ?? 0));
  return childProcess;
}

process.once('exit', () => childProcesses.forEach(childProcess => childProcess.kill()));
process.once('SIGINT', () => process.exit(0));
process.once('SIGTERM', () => process.exit(0));

if (!existsSync(join(ROOT_DIRECTORY, 'server/node_modules'))) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}
for (const [variableName, port] of Object.entries(ports)) {
  await checkPortIsFree(variableName, port);
}

await once(superviseProcess(forkServerScript('dev/main.ts')), 'message');

superviseProcess(
  fork(
    join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    ['start', ...metroHostOptions, '--port', String(ports.METRO_PORT), '--no-interactive'],
    {
      cwd: ROOT_DIRECTORY,
      execArgv: ['--require', join(ROOT_DIRECTORY, 'dev/node20-polyfill.cjs')],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  ),
);
console.log(`Metro    http://127.0.0.1:${ports.METRO_PORT}  (for npm run ios and npm run android)`);

await startLivePreview({ port: ports.PREVIEW_PORT, apiUrl: `http://127.0.0.1:${ports.PORT}` });
console.log(`Preview  http://127.0.0.1:${ports.PREVIEW_PORT}  (the first load builds the bundle)`);
