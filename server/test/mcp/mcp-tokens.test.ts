import { beforeEach, describe, expect, it } from 'vitest';
import { AccountDeletingEvent } from '../../src/account/account.events.js';
import { DomainEvents } from '../../src/common/domain-events.js';
import { createMcpToken } from '../support/mcp-client.js';
import { useTestServer } from '../support/test-server.js';

const PING = { jsonrpc: '2.0', id: 1, method: 'ping' };

const server = useTestServer();
let user;
let credentials;
beforeEach(async () => {
  user = await server.createUser();
  credentials = await createMcpToken(user, 'Laptop');
});

function sendMessage(token = credentials.token, message = PING) {
  return server.http
    .post('/mcp')
    .auth(token, { type: 'bearer' })
    .accept('application/json, text/event-stream')
    .send(message);
}

const findStoredTokens = () =>
  server.database.query('SELECT * FROM mcp_tokens WHERE user_id = $1', [user.id]);

describe('tokens', () => {
  it('lists a new token without its secret', async () => {
    expect(await user.listRecords('/mcp/tokens')).toEqual([
      { id: credentials.id, label: 'Laptop', createdAt: expect.any(String), lastUsedAt: null },
    ]);
  });

  it('stores the SHA-256 hash instead of the secret', async () => {
    const rows = await server.database.query(
      'SELECT * FROM mcp_tokens WHERE token_hash = sha256($1)',
      [Buffer.from(credentials.token)],
    );

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(credentials.token);
  });

  it('records the last use', async () => {
    await sendMessage().expect(200);

    expect(await user.listRecords('/mcp/tokens')).toMatchObject([
      { lastUsedAt: expect.any(String) },
    ]);
  });

  it.each(['', '   ', 'x'.repeat(101)])('returns 400 for the label "%s"', async label => {
    expect(await user.http.post('/mcp/tokens').send({ label })).toMatchObject({ status: 400 });
  });

  it('issues at most 20 tokens to concurrent requests', async () => {
    const responses = await Promise.all(
      Array.from({ length: 21 }, () => user.http.post('/mcp/tokens').send({ label: 'Client' })),
    );

    expect(responses.filter(response => response.status === 409)).toHaveLength(2);
  });

  it("does not list another user's token", async () => {
    const otherUser = await server.createUser();

    expect(await otherUser.listRecords('/mcp/tokens')).toEqual([]);
  });
});

describe('revocation', () => {
  it('returns 401 on the next request', async () => {
    await sendMessage().expect(200);

    await user.deleteRecord('/mcp/tokens', credentials.id);

    expect(await sendMessage()).toMatchObject({
      status: 401,
      headers: { 'www-authenticate': 'Bearer' },
    });
  });

  it('removes only that token from the list', async () => {
    await createMcpToken(user, 'Desktop');

    await user.deleteRecord('/mcp/tokens', credentials.id);

    expect(await user.listRecords('/mcp/tokens')).toMatchObject([{ label: 'Desktop' }]);
  });

  it('succeeds when it is repeated', async () => {
    await user.deleteRecord('/mcp/tokens', credentials.id);

    expect(await user.http.delete(`/mcp/tokens/${credentials.id}`)).toMatchObject({ status: 204 });
  });

  it("returns 404 for another user's token", async () => {
    const otherUser = await server.createUser();

    await otherUser.http.delete(`/mcp/tokens/${credentials.id}`).expect(404);

    expect(await sendMessage()).toMatchObject({ status: 200 });
  });

  it('purges a token 30 days later', async () => {
    await createMcpToken(user, 'Desktop');
    await server.database.query(
      "UPDATE mcp_tokens SET revoked_at = now() - interval '31 days' WHERE id = $1",
      [credentials.id],
    );

    await server.runScheduledJob('purge_mcp_tokens');

    expect(await findStoredTokens()).toMatchObject([{ label: 'Desktop' }]);
  });

  it('deletes the tokens of an account that is being deleted', async () => {
    const { body: account } = await user.http.get('/account');

    await server.database.runTransaction(transaction =>
      server.app.get(DomainEvents).publishEvent(transaction, new AccountDeletingEvent(account)),
    );

    expect(await findStoredTokens()).toEqual([]);
  });
});

describe('the guard', () => {
  const exhaustRateLimit = async () => {
    await server.database.query('DELETE FROM rate_limits');
    await sendMessage().expect(200);
    await server.database.query('UPDATE rate_limits SET hit_count = 120');
  };

  it('returns 401 for a session token', async () => {
    expect(await sendMessage(user.token)).toMatchObject({ status: 401 });
  });

  it('returns 401 for a token in the query string', async () => {
    expect(
      await server.http.post('/mcp').query({ access_token: credentials.token }).send(PING),
    ).toMatchObject({ status: 401 });
  });

  it.each(['/tasks', '/sync', '/account', '/mcp/tokens'])(
    'returns 401 for an MCP token on GET %s',
    async path => {
      expect(await server.http.get(path).auth(credentials.token, { type: 'bearer' })).toMatchObject(
        { status: 401 },
      );
    },
  );

  it.each(['https://other.example.test', 'null'])('returns 403 for the Origin %s', async origin => {
    expect(await sendMessage().set('Origin', origin)).toMatchObject({ status: 403 });
  });

  it("accepts the server's own Origin", async () => {
    expect(await sendMessage().set('Origin', server.config.PUBLIC_URL)).toMatchObject({
      status: 200,
    });
  });

  it.each(['get', 'delete'])('returns 405 for %s', async method => {
    expect(await server.http[method]('/mcp')).toMatchObject({
      status: 405,
      headers: { allow: 'POST' },
    });
  });

  it('returns 400 for a batch', async () => {
    expect(await sendMessage(credentials.token, [PING])).toMatchObject({ status: 400 });
  });

  it("returns 429 for each of a user's tokens past the rate limit", async () => {
    const { token } = await createMcpToken(user, 'Desktop');
    await exhaustRateLimit();

    expect(await sendMessage(token)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it("serves the user's app past the MCP rate limit", async () => {
    await exhaustRateLimit();

    expect(await user.http.get('/tasks')).toMatchObject({ status: 200 });
  });

  it('advertises no OAuth metadata', async () => {
    expect(await server.http.get('/.well-known/oauth-protected-resource/mcp')).toMatchObject({
      status: 404,
    });
  });
});
