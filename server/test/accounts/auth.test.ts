import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const createEmail = () => `${randomUUID()}@example.test`;
const verifyCode = body => server.http.post('/auth/verify').send(body);
const getWrongCode = code => (code === '000000' ? '111111' : '000000');

async function requestCode(email = createEmail(), locale = 'en') {
  await server.http.post('/auth/code').send({ email, locale }).expect(204);
  return { email, code: server.fakes.smtp.findLatestCode(email) };
}

describe('POST /auth/code', () => {
  it('sends the code in the requested language', async () => {
    const { email, code } = await requestCode(createEmail(), 'ru');

    expect(server.fakes.smtp.findMessages(email)[0].subject).toBe(
      `${code} — ваш код для входа в Daykeel`,
    );
  });

  it('returns 429 for a second code within the resend interval', async () => {
    const { email } = await requestCode();

    const response = await server.http.post('/auth/code').send({ email });

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('returns 400 for a malformed address', async () => {
    const response = await server.http
      .post('/auth/code')
      .send({ email: 'a@example.test\r\nBcc: b@example.test' });

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });

  it('returns 503 when the SMTP server refuses the message', async () => {
    server.fakes.smtp.isRefusing = true;

    const response = await server.http.post('/auth/code').send({ email: createEmail() });

    expect(response.body).toMatchObject({ status: 503, code: 'mail_unavailable' });
  });

  it('allows an immediate retry after an SMTP failure', async () => {
    const email = createEmail();
    server.fakes.smtp.isRefusing = true;
    await server.http.post('/auth/code').send({ email });
    server.fakes.smtp.isRefusing = false;

    const response = await server.http.post('/auth/code').send({ email });

    expect(response.status).toBe(204);
  });

  it('returns 429 for the 61st request from one IP address in a minute', async () => {
    await Promise.all(Array.from({ length: 60 }, () => server.http.post('/auth/code').send({})));

    const response = await server.http.post('/auth/code').send({ email: createEmail() });

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with AI on and no consent', async () => {
    const response = await verifyCode({
      ...(await requestCode()),
      locale: 'es',
      tz: 'Europe/Madrid',
    });

    expect(response.body.user).toMatchObject({
      locale: 'es',
      tz: 'Europe/Madrid',
      tier: 'free',
      aiEnabled: true,
      aiConsentAt: null,
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const user = await server.createUser();
    const { code } = await requestCode(user.email);

    const response = await verifyCode({ email: ` ${user.email.toUpperCase()} `, code });

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a code once under parallel requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses an expired code', async () => {
    const credentials = await requestCode();
    await server.database.query(
      `UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`,
    );

    expect((await verifyCode(credentials)).body.code).toBe('invalid_code');
  });

  it('refuses the right code after five wrong attempts', async () => {
    const { email, code } = await requestCode();
    await Promise.all(
      Array.from({ length: 5 }, () => verifyCode({ email, code: getWrongCode(code) })),
    );

    expect((await verifyCode({ email, code })).body.code).toBe('invalid_code');
  });

  it('returns 429 after 20 failures for an address, even with a new code', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 20 }, () => verifyCode({ email, code: '000000' })));

    expect((await verifyCode(await requestCode(email))).status).toBe(429);
  });
});

describe('sessions', () => {
  it('returns a problem document with 401 without a token', async () => {
    const response = await server.http.get('/account');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('stores the SHA-256 hash of the token', async () => {
    const user = await server.createUser();

    const rows = await server.database.query(
      'SELECT user_id FROM sessions WHERE token_hash = sha256($1)',
      [Buffer.from(user.token)],
    );

    expect(rows).toEqual([{ user_id: user.id }]);
  });

  it('returns 401 after sign-out', async () => {
    const user = await server.createUser();
    await user.http.post('/auth/sign-out').expect(204);

    expect((await user.http.get('/account')).status).toBe(401);
  });

  it('returns 401 after 90 idle days', async () => {
    const user = await server.createUser();
    await server.database.query(
      `UPDATE sessions SET last_used_at = now() - interval '90 days' WHERE user_id = $1`,
      [user.id],
    );

    expect((await user.http.get('/account')).status).toBe(401);
  });
});
