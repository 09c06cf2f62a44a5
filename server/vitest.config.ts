import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    execArgv: ['--import', new URL('test/support/register-thread-loader.js', import.meta.url).href],
    // Importing the server takes longer than most test files run. Each file has its own app and database.
    isolate: false,
    unstubEnvs: true,
    // Some tests start a server process, which can take a minute on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 100_000 } },
  },
});
