import fc from 'fast-check';
import { getErrorCode } from '../../src/api/ApiError';
import { buildTextBlock } from '../../src/domain/notes/blocks';
import { selectRole } from '../../src/store/access';
import { deleteRecord, restoreRecord, selectDeletedRecords } from '../../src/store/deletion';
import { buildUpdate, enqueueChanges } from '../../src/store/mutations';
import {
  autosaveNote,
  buildBlockFields,
  createNoteFromText,
  moveNote,
} from '../../src/store/notes/noteActions';
import { createProject } from '../../src/store/projects/projectActions';
import {
  completeTask,
  createSubtasks,
  createTask,
  updateTask,
} from '../../src/store/tasks/taskActions';

const HOUR_MS = 3_600_000;
const SHARE_ROLES = ['editor', 'editor', 'viewer'];
/** A dropped response, or an item that another device has deleted or moved. */
const EXPECTED_SHARE_ERRORS = ['network_error', 'not_found', 'forbidden', 'rate_limited'];

/** The inputs of one operation. Its choices are indexes into what the device shows at that moment. */
class OperationContext {
  constructor(device, otherEmail, uniqueText, choices) {
    Object.assign(this, { device, otherEmail, uniqueText, store: device.store });
    this.choices = [...choices];
  }

  pickItem = items => items[this.choices.shift() % items.length];

  listRecords = (entityType, roles = ['owner', 'editor']) =>
    this.device
      .listRecords(entityType)
      .filter(
        record => !record.deletedAt && roles.includes(selectRole(this.store.getState(), record)),
      );

  pickProjectId = () => this.pickItem([null, ...this.listRecords('project').map(({ id }) => id)]);

  pickEntityType = () => this.pickItem(['project', 'task', 'task', 'note']);

  /** Calls `edit` with one of `records`, unless there is none. */
  editOneOf = (records, edit) => (records.length > 0 ? edit(this.pickItem(records)) : undefined);

  sendShareRequest = (method, path, options) =>
    this.device.workspace.api
      .sendRequest((client, signal) => client[method](path, { ...options, signal }))
      .catch(error => {
        if (!EXPECTED_SHARE_ERRORS.includes(getErrorCode(error))) {
          throw error;
        }
      });
}

const isTopLevel = task => task.parentTaskId === null;

const pickSchedule = pickItem => ({
  dueDate: pickItem(['2027-01-31', '2027-02-01', '2027-03-14']),
  repeatRule: pickItem([null, 'daily', 'weekly:MO,WE', 'monthly:31']),
});

/** `[weight, run]` by name. These work offline. */
const EDITS = {
  createProject: [1, ({ store, uniqueText }) => createProject(store, { title: uniqueText })],
  createTask: [
    3,
    ({ store, uniqueText, pickProjectId, pickItem }) =>
      createTask(store, {
        title: uniqueText,
        projectId: pickProjectId(),
        ...pickSchedule(pickItem),
      }),
  ],
  createSubtask: [
    3,
    ({ store, uniqueText, editOneOf, listRecords }) =>
      editOneOf(listRecords('task').filter(isTopLevel), parent =>
        createSubtasks(store, parent, [uniqueText]),
      ),
  ],
  createNote: [
    1,
    ({ store, uniqueText, pickProjectId }) =>
      createNoteFromText(store, {
        title: uniqueText,
        text: uniqueText,
        projectId: pickProjectId(),
      }),
  ],
  renameRecord: [
    16,
    ({ device, store, uniqueText, editOneOf, listRecords, pickEntityType, pickItem }) => {
      const entityType = pickEntityType();
      editOneOf(listRecords(entityType), ({ id, title }) => {
        const options = { isAutosave: pickItem([true, false]) };
        enqueueChanges(store, [buildUpdate(entityType, id, { title: uniqueText }, options)]);
        device.renames.push({ id, previousTitle: title, title: uniqueText });
      });
    },
  ],
  toggleTask: [
    10,
    ({ store, editOneOf, listRecords }) =>
      editOneOf(listRecords('task'), task =>
        task.status === 'done'
          ? updateTask(store, task.id, { status: 'todo' })
          : completeTask(store, task),
      ),
  ],
  rescheduleTask: [
    4,
    ({ store, editOneOf, listRecords, pickItem }) =>
      editOneOf(listRecords('task').filter(isTopLevel), ({ id }) =>
        updateTask(store, id, pickItem([pickSchedule(pickItem), { dueTime: '09:00' }])),
      ),
  ],
  editNoteBlocks: [
    6,
    ({ store, uniqueText, editOneOf, listRecords }) =>
      editOneOf(listRecords('note'), ({ id, versionId }) =>
        autosaveNote(
          store,
          id,
          buildBlockFields([buildTextBlock('paragraph', uniqueText)], versionId),
        ),
      ),
  ],
  moveTask: [
    5,
    ({ store, editOneOf, listRecords, pickProjectId }) =>
      editOneOf(listRecords('task', ['owner']).filter(isTopLevel), ({ id }) =>
        updateTask(store, id, { projectId: pickProjectId() }),
      ),
  ],
  moveNote: [
    2,
    ({ store, editOneOf, listRecords, pickProjectId }) =>
      editOneOf(listRecords('note', ['owner']), ({ id }) => moveNote(store, id, pickProjectId())),
  ],
  deleteRecord: [
    3,
    ({ store, editOneOf, listRecords, pickEntityType }) => {
      const entityType = pickEntityType();
      editOneOf(listRecords(entityType, ['owner']), ({ id }) =>
        deleteRecord(store, entityType, id),
      );
    },
  ],
  restoreRecord: [
    3,
    ({ store, editOneOf }) =>
      editOneOf(selectDeletedRecords(store.getState()), ({ entityType, id }) =>
        restoreRecord(store, entityType, id),
      ),
  ],
};

/** `[weight, run]` by name: online-only commands and faults. */
const EVENTS = {
  createShare: [
    4,
    ({ otherEmail, editOneOf, listRecords, pickItem, sendShareRequest }) => {
      const itemType = pickItem(['project', 'project', 'note']);
      return editOneOf(listRecords(itemType, ['owner']), ({ id }) =>
        sendShareRequest('POST', '/shares', {
          body: { itemType, itemId: id, email: otherEmail, role: pickItem(SHARE_ROLES) },
        }),
      );
    },
  ],
  revokeShare: [
    2,
    ({ device, editOneOf, sendShareRequest }) =>
      editOneOf(device.listRecords('share'), ({ id }) =>
        sendShareRequest('DELETE', `/shares/${id}`),
      ),
  ],
  setConnectivity: [
    5,
    ({ device, pickItem }) => device.services.connectivity.setOnline(pickItem([true, true, false])),
  ],
  injectNetworkFault: [
    6,
    ({ device, pickItem }) =>
      device.proxy.nextFaults.set(pickItem(['GET', 'POST']), pickItem(['drop', 'delay'])),
  ],
  setClockOffset: [
    3,
    ({ device, pickItem }) => (device.clockOffsetMs = pickItem([-HOUR_MS, -50, 0, 50, HOUR_MS])),
  ],
  restartApp: [3, ({ device }) => device.restartApp()],
  pullToRefresh: [6, ({ device }) => device.workspace.syncEngine.syncNow()],
  waitForPush: [8, ({ device }) => device.waitForPush()],
};

export const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries({ ...EDITS, ...EVENTS }).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(2),
  choices: fc.array(fc.nat(9999), { minLength: 4, maxLength: 4 }),
});

export async function runOperation(devices, { name, deviceIndex, choices }, operationIndex) {
  const device = devices[deviceIndex];
  const otherAccount = devices.find(({ account }) => account !== device.account).account;
  const uniqueText = `Text ${operationIndex}`;
  const context = new OperationContext(device, otherAccount.email, uniqueText, choices);
  const [, run] = EDITS[name] ?? EVENTS[name];
  await (name in EDITS ? device.runWithDeviceClock(() => run(context)) : run(context));
}
