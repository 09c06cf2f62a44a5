import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { createFakeApi } from '../../test-support/createFakeApi';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const LAPTOP_TOKEN = {
  id: 'laptop',
  label: 'Laptop',
  createdAt: '2027-01-01T10:00:00.000Z',
  lastUsedAt: null,
};
const CREDENTIALS = { id: 'laptop', token: 'dk_mcp_secret', url: 'https://api.daykeel.test/mcp' };

const scriptTokenList = (api, items) =>
  api.scriptReply('GET /mcp/tokens', () => Response.json({ items }));

/** Without `tokens`, the request for the list fails. */
async function openTokens(tokens, user) {
  const api = createFakeApi({ user });
  api.scriptReply('GET /mcp/tokens', () =>
    tokens ? Response.json({ items: tokens }) : buildProblemResponse(500, 'internal_error'),
  );
  api.scriptReply('POST /mcp/tokens', () => Response.json(CREDENTIALS, { status: 201 }));
  api.scriptReply('DELETE /mcp/tokens/laptop', () => new Response(null, { status: 204 }));
  const app = await renderApp({ api });
  await pressButton('Settings');
  await pressButton(/^MCP tokens/);
  return app;
}

async function createToken(label = 'Laptop') {
  await pressButton('New token');
  await submitText('Label', label);
}

describe('the token list', () => {
  it('opens from Settings when AI is off', async () => {
    await openTokens([], { aiEnabled: false });

    expect(screen.getByText('No tokens yet')).toBeOnTheScreen();
  });

  it('shows the last use of a token', async () => {
    await openTokens([{ ...LAPTOP_TOKEN, lastUsedAt: new Date(2020, 2, 5, 10, 30).toISOString() }]);

    expect(screen.getByText(/^Last used .*2020, 10:30/)).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    const { api } = await openTokens();
    scriptTokenList(api, [LAPTOP_TOKEN]);

    await pressButton('Retry');

    expect(screen.getByText('Laptop')).toBeOnTheScreen();
  });

  it('disables creation and revocation offline', async () => {
    const { services } = await openTokens([LAPTOP_TOKEN]);

    await act(() => services.connectivity.setOnline(false));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'New token' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Revoke Laptop' })).toBeDisabled();
  });
});

describe('revocation', () => {
  it('removes the token after a confirmation', async () => {
    const { api } = await openTokens([LAPTOP_TOKEN]);

    await pressButton('Revoke Laptop');
    await pressButton('Revoke');

    expect(api.listRequests('DELETE /mcp/tokens/laptop')).toHaveLength(1);
    expect(screen.getByText('No tokens yet')).toBeOnTheScreen();
  });

  it('sends nothing when it is cancelled', async () => {
    const { api } = await openTokens([LAPTOP_TOKEN]);

    await pressButton('Revoke Laptop');
    await pressButton('Cancel');

    expect(api.listRequests('DELETE /mcp/tokens/laptop')).toEqual([]);
  });

  it('shows a failure beside the token', async () => {
    const { api } = await openTokens([LAPTOP_TOKEN]);
    api.scriptReply('DELETE /mcp/tokens/laptop', () => buildProblemResponse(500, 'internal_error'));

    await pressButton('Revoke Laptop');
    await pressButton('Revoke');

    expect(screen.getByText(/^Couldn’t revoke it/)).toBeOnTheScreen();
  });
});

describe('creation', () => {
  it('sends the label', async () => {
    const { api } = await openTokens([]);

    await createToken('Laptop');

    expect(api.listRequests('POST /mcp/tokens')).toMatchObject([{ body: { label: 'Laptop' } }]);
  });

  it('shows the secret', async () => {
    await openTokens([]);

    await createToken('Laptop');

    expect(screen.getByText('dk_mcp_secret')).toBeOnTheScreen();
  });

  it('requires a label', async () => {
    await openTokens([]);

    await createToken('  ');

    expect(screen.getByText(/^Add a label/)).toBeOnTheScreen();
  });

  it('explains the token limit', async () => {
    const { api } = await openTokens([]);
    api.scriptReply('POST /mcp/tokens', () => buildProblemResponse(409, 'invalid_state'));

    await createToken('Laptop');

    expect(screen.getByText(/^You can have up to 20 tokens/)).toBeOnTheScreen();
  });

  it('keeps the label after a refusal', async () => {
    const { api } = await openTokens([]);
    api.scriptReply('POST /mcp/tokens', () => buildProblemResponse(409, 'invalid_state'));

    await createToken('Laptop');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Laptop');
  });

  it('copies the configuration of the selected client', async () => {
    const { services } = await openTokens([]);
    await createToken();

    await pressControl('radio', 'Cursor');
    await pressButton('Copy configuration');

    expect(JSON.parse(services.clipboard.text).mcpServers.daykeel).toEqual({
      url: 'https://api.daykeel.test/mcp',
      headers: { Authorization: 'Bearer dk_mcp_secret' },
    });
  });

  it('asks before closing when no copied text contained the secret', async () => {
    await openTokens([]);
    await createToken();
    await pressControl('radio', 'VS Code');
    await pressButton('Copy configuration');

    await pressButton('Done');

    expect(screen.getByText('Close without copying?')).toBeOnTheScreen();
  });

  it('returns to a list that has the token without its secret', async () => {
    const { api } = await openTokens([]);
    await createToken();
    scriptTokenList(api, [LAPTOP_TOKEN]);

    await pressButton('Copy token');
    await pressButton('Done');

    expect(screen.getByText('Laptop')).toBeOnTheScreen();
    expect(screen.queryByText(/dk_mcp_secret/)).toBeNull();
  });
});
