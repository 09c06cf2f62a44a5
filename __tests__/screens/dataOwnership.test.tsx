import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildTask, buildUsage } from '../../test-support/factories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const buildEmptyResponse = () => new Response(null, { status: 204 });

async function openSettingsRow(name) {
  const app = await renderApp({
    records: { task: [buildTask()], usage: [buildUsage({ storageMb: 99 })] },
  });
  await pressButton('Settings');
  await pressButton(name);
  return app;
}

describe('export', () => {
  it('ends in the share sheet', async () => {
    const { services } = await openSettingsRow('Export my data');

    await pressButton('Export');

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { uri: 'file:///cache/download-1', mime: 'application/zip' },
    ]);
  });

  it('shows the progress of the download', async () => {
    const { services } = await openSettingsRow('Export my data');
    services.fileTransfer.isDownloadStalled = true;
    await pressButton('Export');

    await act(() => services.fileTransfer.downloads[0].onBytesReceived(25 * 1024 * 1024));

    expect(screen.getByRole('progressbar', { name: /MB/ })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('cancels the download', async () => {
    const { services } = await openSettingsRow('Export my data');
    services.fileTransfer.isDownloadStalled = true;
    await pressButton('Export');

    await pressButton('Cancel');

    expect(services.fileTransfer.downloads[0].signal.aborted).toBe(true);
  });

  it('needs a connection', async () => {
    const { services } = await openSettingsRow('Export my data');
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('switch', 'I understand this can’t be undone');
    await pressButton('Delete my account');
  }

  const listWorkspaceKeys = async services =>
    (await services.storage.getAllKeys()).filter(key => key.startsWith('workspace'));

  it('requires the acknowledgement', async () => {
    await openSettingsRow('Delete account');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('clears the data and the session on the device', async () => {
    const { api, services } = await openSettingsRow('Delete account');
    api.scriptReply('DELETE /account', buildEmptyResponse);

    await confirmDeletion();

    expect(await listWorkspaceKeys(services)).toEqual([]);
    expect(await services.secureStorage.getSecret()).toBeNull();
  });

  it("clears the data when the long poll's 401 precedes the response", async () => {
    const { api, services } = await openSettingsRow('Delete account');
    api.scriptReply('DELETE /account', () => {
      api.scriptReply('GET /sync', () => buildProblemResponse(401, 'unauthorized'));
      api.setRecord('user', api.user);
      return new Promise(resolve => setTimeout(resolve, 2000, buildEmptyResponse()));
    });

    await confirmDeletion();
    await advanceTime(2000);

    expect(await listWorkspaceKeys(services)).toEqual([]);
  });

  it('clears the data when another device has deleted the account', async () => {
    const { api, services } = await renderApp();
    api.scriptReply('GET /sync', () =>
      buildProblemResponse(401, 'unauthorized', { isAccountDeleted: true }),
    );

    api.setRecord('user', api.user);
    await advanceTime();

    expect(await listWorkspaceKeys(services)).toEqual([]);
  });

  it('keeps the data when the request fails', async () => {
    const { api, services } = await openSettingsRow('Delete account');
    api.scriptReply('DELETE /account', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
    expect(await listWorkspaceKeys(services)).not.toEqual([]);
  });
});

describe('Delete permanently', () => {
  const PURGE_ROUTE = 'DELETE /account/deleted-records';

  async function openConfirmation() {
    const app = await renderApp({
      records: { task: [buildTask({ deletedAt: new Date().toISOString() })] },
    });
    app.api.scriptReply(PURGE_ROUTE, buildEmptyResponse);
    await pressControl('tab', 'Projects');
    await pressButton(/^Recently deleted/);
    await pressButton('Delete permanently');
    return app;
  }

  it.each([
    ['Delete permanently', 1],
    ['Cancel', 0],
  ])('after "%s" has sent %i requests', async (buttonName, expectedCount) => {
    const { api } = await openConfirmation();

    await pressButton(buttonName);

    expect(api.listRequests(PURGE_ROUTE)).toHaveLength(expectedCount);
  });

  it('needs a connection', async () => {
    const { services } = await openConfirmation();
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Delete permanently');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  });
});
