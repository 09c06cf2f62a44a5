import { FakeAudioRecorder } from '../../dev/fakes/FakeAudioRecorder';
import { FakeConnectivity } from '../../dev/fakes/FakeConnectivity';
import { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import { FakeFileTransfer } from '../../dev/fakes/FakeFileTransfer';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { waitForState } from '../../src/store/waitForState';
import { openWorkspace } from '../../src/sync/openWorkspace';
import { FaultProxy } from './FaultProxy';

/** The app's real store, persistence and sync loops, without screens. */
export class SimulatedDevice {
  services = {
    storage: new FakeStorage(),
    connectivity: new FakeConnectivity(),
    fileStore: new FakeFileStore(),
    fileTransfer: new FakeFileTransfer(),
    audioRecorder: new FakeAudioRecorder(),
  };
  clockOffsetMs = 0;
  /** `{id, previousTitle, title}` of every rename, as the user saw it. */
  renames = [];

  static async start(account) {
    const device = new SimulatedDevice(account);
    await device.proxy.start();
    await device.restartApp();
    return device;
  }

  constructor(account) {
    this.account = account;
    this.proxy = new FaultProxy(account.session.serverUrl);
  }

  get store() {
    return this.workspace.store;
  }

  listRecords(entityType) {
    return [...this.store.getState().records[entityType].values()];
  }

  /** Runs the synchronous `edit` with this device's clock. */
  runWithDeviceClock(edit) {
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + this.clockOffsetMs;
    try {
      edit();
    } finally {
      Date.now = getSystemTime;
    }
  }

  async restartApp() {
    await this.workspace?.close();
    const session = { ...this.account.session, serverUrl: this.proxy.url };
    this.workspace = await openWorkspace(this.services, session, () => {
      throw new Error(`The session of ${this.account.email} was refused`);
    });
  }

  /** Resolves when the queue is empty or the connection has failed. */
  waitForPush() {
    return waitForState(
      this.store,
      state => state.pendingMutations.length === 0 || state.connection !== 'online',
    );
  }

  /** Ends all faults and sends the whole queue. */
  async restoreNetwork() {
    this.proxy.nextFaults.clear();
    this.services.connectivity.setOnline(true);
    await waitForState(this.store, state => state.pendingMutations.length === 0);
  }

  async stop() {
    await this.workspace.close();
    await this.proxy.stop();
  }
}
