import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import Metro from 'metro';
import { ROOT_DIRECTORY } from '../fork-server-script.mjs';

const ENTRY_FILE = 'dev/preview/index.tsx';
const BUNDLE_PATH = '/dev/preview/index.bundle';

function loadMetroConfig(port) {
  return Metro.loadConfig({ config: join(import.meta.dirname, 'metro.config.js'), port });
}

function createPageApp(apiUrl) {
  const serveDirectory = path => express.static(join(ROOT_DIRECTORY, path));
  return express()
    .get('/settings.js', (_request, response) =>
      response.type('js').send(`window.apiUrl = ${JSON.stringify(apiUrl)};`),
    )
    .use('/fonts/inter', serveDirectory('node_modules/@fontsource-variable/inter'))
    .use(
      '/fonts/icons',
      serveDirectory('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    )
    .use('/pdfjs', serveDirectory('node_modules/unpdf/dist'))
    .use(serveDirectory('dev/preview/public'));
}

/** Serves the preview from Metro's dev server, which rebuilds the bundle on every reload. */
export async function startLivePreview({ port, apiUrl }) {
  const { middleware } = await Metro.createConnectMiddleware(await loadMetroConfig(port), {
    watch: true,
  });
  await once(createPageApp(apiUrl).use(middleware).listen(port, '127.0.0.1'), 'listening');
}

/** Serves one production build of the preview on a free port. */
export async function startStaticPreview({ apiUrl }) {
  const { code } = await Metro.runBuild(await loadMetroConfig(), {
    entry: ENTRY_FILE,
    platform: 'web',
    dev: false,
    minify: false,
  });
  const app = createPageApp(apiUrl).get(BUNDLE_PATH, (_request, response) =>
    response.type('js').end(code),
  );
  const server = createServer(app).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
