import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('PATCH /account', () => {
  it('ignores tier', async () => {
    const user = await server.createUser();

    const response = await user.http.patch('/account').send({ name: 'Ada', tier: 'max' });

    expect(response.body).toMatchObject({ name: 'Ada', tier: 'free' });
  });

  it('sets aiConsentAt with the first category', async () => {
    const user = await server.createUser();

    const response = await user.http
      .patch('/account')
      .send({ aiConsentCategories: ['tasks'], updatedAt: '2026-01-01T10:00:00Z' });

    expect(response.body.aiConsentAt).toBe('2026-01-01T10:00:00.000Z');
  });

  it('clears aiConsentAt with the last category', async () => {
    const user = await server.createUser({ aiConsentCategories: ['tasks'] });

    const response = await user.http.patch('/account').send({ aiConsentCategories: [] });

    expect(response.body.aiConsentAt).toBeNull();
  });

  it.each([{ tz: 'Mars/Olympus' }, { locale: 'fr' }, { workdayStart: '19:00' }])(
    'returns 400 for %o',
    async body => {
      const user = await server.createUser();

      expect((await user.http.patch('/account').send(body)).body.code).toBe('validation_failed');
    },
  );
});

describe('GET /account/usage', () => {
  it('reports no usage and the free limits for a new account', async () => {
    const user = await server.createUser();

    expect((await user.http.get('/account/usage')).body).toMatchObject({
      tier: 'free',
      aiRequests: 0,
      transcriptionMinutes: 0,
      storageMb: 0,
      limits: { aiRequests: 50, transcriptionMinutes: 30, storageMb: 500 },
    });
  });
});
