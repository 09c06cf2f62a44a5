import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyDatabase, createTemporaryDatabaseUrl, dropDatabase } from './databases.js';
import { type DevServer, startDevServer } from './start-dev-server.js';

/** Starts a dev server on a free port, with a database and a media directory that `stop` deletes. */
export async function startTemporaryServer(
  environment: NodeJS.ProcessEnv = {},
  templateDatabaseUrl?: string,
): Promise<DevServer> {
  const databaseUrl = createTemporaryDatabaseUrl();
  if (templateDatabaseUrl) {
    await copyDatabase(templateDatabaseUrl, databaseUrl);
  }
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'daykeel-media-'));
  const server = await startDevServer({
    PORT: '0',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    OCR_DATA_DIRECTORY: process.env.OCR_DATA_DIRECTORY,
    ...environment,
  });
  const stop = async (): Promise<void> => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  };
  return { ...server, stop };
}
