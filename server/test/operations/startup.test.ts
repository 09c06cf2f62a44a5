import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '../../dev/default-settings.js';
import { startApi } from '../../src/bootstrap.js';
import { parseConfig } from '../../src/config/config.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({
  RATE_LIMIT_PER_MINUTE: '3',
  PRIVACY_POLICY_URL: 'https://example.test/privacy/',
});

describe('settings', () => {
  it.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL: required'],
    [{ APP_SECRET: 'short' }, 'APP_SECRET'],
    [{ PRIVACY_POLICY_URL: 'example.test/privacy' }, 'PRIVACY_POLICY_URL'],
    [{ AI_BASE_URL: 'http://127.0.0.1/v1' }, 'AI_MODEL: required when AI_BASE_URL is set'],
  ])('names the invalid variable in %o', (overrides, expectedMessage) => {
    expect(() => parseConfig({ ...DEFAULT_SETTINGS, ...overrides })).toThrow(expectedMessage);
  });

  it('names PORT when the port is in use', async () => {
    await expect(startApi(server.config)).rejects.toThrow('Set PORT to a free port');
  });

  it('names DATABASE_URL when PostgreSQL refuses the login', async () => {
    const databaseUrl = new URL(server.config.DATABASE_URL);
    databaseUrl.username = 'unknown_role';

    await expect(startApi({ ...server.config, DATABASE_URL: databaseUrl.href })).rejects.toThrow(
      'Set DATABASE_URL',
    );
  });

  it('returns 429 past RATE_LIMIT_PER_MINUTE', async () => {
    const user = await server.createUser();

    const responses = await Promise.all(Array.from({ length: 4 }, () => user.http.get('/account')));

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 429]);
  });
});

describe('status routes', () => {
  it('answers GET /health without a session', async () => {
    expect((await server.http.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('reports the configured model in GET /capabilities', async () => {
    expect((await server.http.get('/capabilities')).body.ai).toBe(true);
  });

  it('reports PRIVACY_POLICY_URL unchanged in GET /capabilities', async () => {
    expect((await server.http.get('/capabilities')).body.privacyPolicyUrl).toBe(
      'https://example.test/privacy/',
    );
  });
});
