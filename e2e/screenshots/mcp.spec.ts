import { connectClient } from '../../server/test/support/mcp-client';
import { test } from '../support/fixtures';

async function openTokens(device, account, t) {
  await device.openApp(account);
  await device.pressButton(t('settings.title'));
  await device.pressButton(new RegExp(`^${t('mcp.title')}`));
}

test('a new MCP token', async ({ page, device, createAccount, t, saveScreenshot }) => {
  await openTokens(device, await createAccount(), t);
  await device.getText(t('mcp.emptyTitle')).waitFor();
  await saveScreenshot('mcp-empty');

  await device.pressButton(t('mcp.newToken'));
  await saveScreenshot('mcp-new');

  await device.pressButton(t('mcp.create'));
  await device.getText(t('mcp.labelRequired')).waitFor();
  await saveScreenshot('mcp-new-blank');

  await page.route('**/mcp/tokens', route => route.abort(), { times: 1 });
  await device.submitText(t('mcp.label'), 'Claude Code');
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('mcp-new-error');

  await device.pressButton(t('mcp.create'));
  await device.getText(t('mcp.created')).waitFor();
  await saveScreenshot('mcp-created');

  await device.getControl('radio', 'Cursor').click();
  await saveScreenshot('mcp-created-cursor');

  await device.pressButton(t('common.done'));
  await saveScreenshot('mcp-not-copied');
});

test('MCP tokens', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const label = translateText(['Studio laptop', 'Ноутбук в студии', 'Portátil del estudio']);
  await account.sendRequest('POST', '/mcp/tokens', { label });
  await connectClient(await account.sendRequest('POST', '/mcp/tokens', { label: 'Claude Code' }));
  await openTokens(device, account, t);
  await device.getText(label).waitFor();
  await saveScreenshot('mcp-tokens');

  await device.pressButton(t('mcp.revokeToken', { label }));
  await saveScreenshot('mcp-revoke');

  await device.setOffline(true);
  await device.pressButton(t('mcp.revoke'));
  await saveScreenshot('mcp-offline');
});

test('the MCP token limit', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  for (let index = 1; index < 20; index++) {
    await account.sendRequest('POST', '/mcp/tokens', { label: `Cursor ${index}` });
  }
  const label = translateText([
    'Claude Code on the old laptop that stays in the studio’s print room',
    'Claude Code на старом ноутбуке, который стоит в печатной мастерской',
    'Claude Code en el portátil antiguo que está en el taller de impresión',
  ]);
  await account.sendRequest('POST', '/mcp/tokens', { label });
  await openTokens(device, account, t);
  await device.getText(label).waitFor();
  await saveScreenshot('mcp-many-tokens');

  await device.pressButton(t('mcp.newToken'));
  await device.submitText(t('mcp.label'), 'VS Code');
  await device.getText(t('mcp.tooManyTokens', { limit: 20 })).waitFor();
  await saveScreenshot('mcp-new-limit');
});

test('MCP tokens that do not load', async ({ page, device, createAccount, t, saveScreenshot }) => {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/mcp/tokens', route => failure.then(() => route.abort()));
  await openTokens(device, await createAccount(), t);
  await saveScreenshot('mcp-loading');

  failRequests();
  await device.getButton(t('common.retry')).waitFor();
  await saveScreenshot('mcp-error');
});
