import { callTool, connectClient } from '../server/test/support/mcp-client';
import { expect, test } from './support/fixtures';

test('a task that an MCP client creates appears in the open app', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('MCP tokens');
  await device.pressButton('New token');
  await device.submitText('Label', 'Laptop');
  const command = await device.getText(/^claude mcp add/).textContent();
  const [, url, token] = /daykeel (\S+) --header "Authorization: Bearer (\S+)"$/.exec(command);
  await device.pressButton('Done');
  await device.pressButton('Close anyway');
  await device.pressButton('Back');
  await device.pressButton('Back');

  const client = await connectClient({ url, token });
  await callTool(client, 'create_task', { title: 'Call the venue', dueDate: account.getDate(0) });

  await expect(device.getText('Call the venue').first()).toBeVisible();
});

test('a token that is revoked in the app stops working', async ({ device, createAccount }) => {
  const account = await createAccount();
  const client = await connectClient(
    await account.sendRequest('POST', '/mcp/tokens', { label: 'Laptop' }),
  );
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('MCP tokens: 1');

  await device.pressButton('Revoke Laptop');
  await device.pressButton('Revoke');

  await expect(device.getText('No tokens yet')).toBeVisible();
  await expect(callTool(client, 'list_tasks')).rejects.toThrow(/401/);
});
