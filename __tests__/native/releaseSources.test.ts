import { assertReleaseSources } from '../../scripts/assert-release-sources.cjs';

it.each([
  '__prelude__',
  '/app/App.tsx',
  '/app/src/sync/SyncEngine.ts',
  '/app/server/src/domain/limits.ts',
  '/app/node_modules/library/dev/index.js',
])('accepts %s', source => {
  expect(() => assertReleaseSources(['/app/index.js', source], '/app')).not.toThrow();
});

it.each([
  'dev/fakes/FakeApi.ts',
  'test-support/factories.ts',
  'server/dev/main.ts',
  'server/src/config/config.ts',
  'server/src/domain-events/events.ts',
  'server/node_modules/zod/index.js',
])('rejects %s and names it', path => {
  expect(() => assertReleaseSources(['/app/index.js', `/app/${path}`], '/app')).toThrow(
    `A release bundle must not contain: ${path}`,
  );
});

it('accepts a project inside a directory named dev', () => {
  expect(() => assertReleaseSources(['/home/dev/app/index.js'], '/home/dev/app')).not.toThrow();
});

it('rejects a source map without the entry file', () => {
  expect(() => assertReleaseSources([], '/app')).toThrow('must include the entry file index.js');
});
