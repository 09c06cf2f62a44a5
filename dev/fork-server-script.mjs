import { fork } from 'node:child_process';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

/** Runs a TypeScript file of the server, given relative to server/. */
export function forkServerScript(scriptPath, scriptArguments = []) {
  return fork(scriptPath, scriptArguments, {
    cwd: join(ROOT_DIRECTORY, 'server'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
}
