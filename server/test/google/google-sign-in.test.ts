import { describe, expect, it } from 'vitest';
import { FakeGoogleServer } from '../../dev/fake-google/fake-google-server.js';
import { createGoogleAccount } from '../support/google-test-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function requestSession(account, { claims = {}, ...body } = {}, targetServer = server) {
  const idToken = await targetServer.fakes.google.issueIdToken(account, claims);
  return targetServer.http.post('/auth/google').send({ idToken, ...body });
}

describe('an address for which Google is authoritative', () => {
  it.each(['gmail.com', 'daykeel.test'])('creates an account at %s', async domain => {
    const account = createGoogleAccount(server, domain);

    const response = await requestSession(account, { locale: 'es', tz: 'Europe/Madrid' });

    expect(response.body.user).toMatchObject({
      email: account.email,
      locale: 'es',
      tz: 'Europe/Madrid',
    });
  });

  it('signs in to the existing account of that address', async () => {
    const account = createGoogleAccount(server);
    const user = await server.createUser({ email: account.email });

    const { body } = await requestSession(account);

    const response = await server.http.get('/account').auth(body.token, { type: 'bearer' });
    expect(response.body.id).toBe(user.id);
  });

  it('signs in to the same account after the Google address changes', async () => {
    const account = createGoogleAccount(server);
    const firstResponse = await requestSession(account);

    const response = await requestSession(account, { claims: { email: 'renamed@daykeel.test' } });

    expect(response.body.user.id).toBe(firstResponse.body.user.id);
  });
});

describe('an address for which Google is not authoritative', () => {
  async function requestConfirmation() {
    const account = createGoogleAccount(server, 'example.test');
    await requestSession(account);
    return { account, code: server.fakes.smtp.findLatestCode(account.email) };
  }

  it.each([
    ['email_verified without hd', { hd: undefined }],
    ['hd without email_verified', { email_verified: false }],
  ])('requires confirmation for %s', async (_name, claims) => {
    const response = await requestSession(createGoogleAccount(server), { claims });

    expect(response.body).toMatchObject({ status: 403, code: 'email_confirmation_required' });
  });

  it('signs in with the e-mail code', async () => {
    const { account, code } = await requestConfirmation();

    const response = await requestSession(account, { code });

    expect(response.body.user.email).toBe(account.email);
  });

  it('refuses a wrong code', async () => {
    const { account, code } = await requestConfirmation();

    const response = await requestSession(account, {
      code: code === '000000' ? '111111' : '000000',
    });

    expect(response.body.code).toBe('invalid_code');
  });

  it('asks for the pending code again within the resend interval', async () => {
    const { account } = await requestConfirmation();

    const response = await requestSession(account);

    expect(response.body.code).toBe('email_confirmation_required');
  });

  it('needs no code after the first confirmation', async () => {
    const { account, code } = await requestConfirmation();
    await requestSession(account, { code });

    const response = await requestSession(account);

    expect(response.status).toBe(200);
  });
});

describe('ID token verification', () => {
  it.each([
    ['the issuer without a scheme', { iss: 'accounts.google.com' }, 200],
    ['the iOS client as audience', { aud: 'fake-ios-client' }, 200],
    ['another issuer', { iss: 'https://accounts.example.test' }, 401],
    ['another audience', { aud: 'another-client' }, 401],
    ['a past expiry', { exp: 1 }, 401],
    ['no expiry', { exp: undefined }, 401],
    ['no subject', { sub: undefined }, 401],
  ])('answers a token with %s (%j) with %i', async (_name, claims, expectedStatus) => {
    const response = await requestSession(createGoogleAccount(server), { claims });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 401 for a token signed with another key', async () => {
    const idToken = await new FakeGoogleServer().issueIdToken(createGoogleAccount(server));

    const response = await server.http.post('/auth/google').send({ idToken });

    expect(response.status).toBe(401);
  });

  it('returns 401 for a malformed token', async () => {
    const response = await server.http.post('/auth/google').send({ idToken: 'malformed' });

    expect(response.status).toBe(401);
  });
});

describe('a server that has not fetched the signing keys', () => {
  const newServer = useTestServer();

  it('returns 503 while Google is unavailable', async () => {
    newServer.fakes.google.isOAuthUnavailable = true;

    const response = await requestSession(createGoogleAccount(newServer), {}, newServer);

    expect(response.body).toMatchObject({ status: 503, code: 'google_unavailable' });
  });
});

describe('a server without GOOGLE_CLIENT_IDS', () => {
  const unconfiguredServer = useTestServer({ GOOGLE_CLIENT_IDS: '' });

  it('refuses a valid token', async () => {
    const account = createGoogleAccount(unconfiguredServer);

    const response = await requestSession(account, {}, unconfiguredServer);

    expect(response.body.code).toBe('google_unavailable');
  });
});
