import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let user, task;
beforeEach(async () => {
  user = await server.createUser();
  task = await user.createRecord('/tasks', {
    title: 'Original',
    dueDate: '2027-02-01',
    updatedAt: '2026-01-01T09:00:00Z',
  });
});

const buildEdit = (time, fields) =>
  buildMutation('task', task.id, fields, { updatedAt: `2026-01-01T${time}:00Z`, isUpdate: true });

it('returns the next instance of a completed repeat as a side effect', async () => {
  const mutations = [buildEdit('10:00', { repeatRule: 'daily', status: 'done' })];

  const { body } = await user.http.post('/sync').send({ mutations });

  expect(body.sideEffects).toMatchObject([
    { entityType: 'task', record: { dueDate: '2027-02-02' } },
  ]);
});

describe('conflicts', () => {
  it('keeps both a rename and a later completion', async () => {
    await user.pushMutations(buildEdit('10:05', { status: 'done' }));

    const [result] = await user.pushMutations(buildEdit('10:00', { title: 'Renamed' }));

    expect(result.record).toMatchObject({ title: 'Renamed', status: 'done' });
  });

  it('keeps the later edit of a field when the earlier one arrives last', async () => {
    await user.pushMutations(buildEdit('10:05', { title: 'Later' }));

    const [result] = await user.pushMutations(buildEdit('10:00', { title: 'Earlier' }));

    expect(result.record.title).toBe('Later');
  });

  it('gives a tie to the later arrival', async () => {
    await user.pushMutations(buildEdit('10:00', { title: 'First' }));

    const [result] = await user.pushMutations(buildEdit('10:00', { title: 'Second' }));

    expect(result.record.title).toBe('Second');
  });

  it('clamps a future updatedAt so that later edits win', async () => {
    await user.updateRecord('/tasks', task.id, {
      title: 'Skewed clock',
      updatedAt: '2099-01-01T00:00:00Z',
    });

    const [result] = await user.pushMutations(
      buildMutation('task', task.id, { title: 'Correct clock' }),
    );

    expect(result.record.title).toBe('Correct clock');
  });

  it.each(['edit first', 'deletion first'])(
    'keeps a deletion that follows an edit: %s',
    async order => {
      const mutations = [
        buildEdit('10:00', { title: 'Edited' }),
        buildEdit('10:05', { deletedAt: '2026-01-01T10:05:00Z' }),
      ];

      await user.pushMutations(...(order === 'edit first' ? mutations : mutations.reverse()));

      expect(await user.listRecords('/tasks')).toEqual([]);
    },
  );

  it('takes date and time together from the later edit', async () => {
    await user.pushMutations(
      buildEdit('10:00', { dueDate: '2027-02-05', dueTime: null, repeatRule: null }),
    );

    const [result] = await user.pushMutations(
      buildEdit('10:05', { dueDate: '2027-02-01', dueTime: '15:00', repeatRule: null }),
    );

    expect(result.record).toMatchObject({ dueDate: '2027-02-01', dueTime: '15:00' });
  });

  it('drops an earlier edit of one field of a group that changed later', async () => {
    await user.pushMutations(buildEdit('10:05', { dueDate: null }));

    const [result] = await user.pushMutations(buildEdit('10:00', { dueTime: '15:00' }));

    expect(result).toMatchObject({ status: 'applied', record: { dueDate: null, dueTime: null } });
  });
});

describe('replay', () => {
  it('writes nothing for a batch that is sent again', async () => {
    const mutation = buildMutation('task', randomUUID(), { title: 'Once' });
    await user.pushMutations(mutation);
    const { cursor } = await user.pullChanges();

    await user.pushMutations(mutation);

    expect((await user.pullChanges({ since: cursor })).changes).toEqual([]);
  });

  it('reports a replayed mutation as applied', async () => {
    const mutation = buildEdit('10:00', { title: 'Once' });
    await user.pushMutations(mutation);

    expect(await user.pushMutations(mutation)).toMatchObject([
      { status: 'applied', record: { title: 'Once' } },
    ]);
  });

  it('skips a mutation id that is repeated within a batch', async () => {
    const mutation = buildEdit('10:00', { title: 'First' });

    const results = await user.pushMutations(mutation, {
      ...mutation,
      fields: { title: 'Second' },
    });

    expect(results[1]).toMatchObject({ status: 'applied', record: { title: 'First' } });
  });

  it('applies batches that lock the same tasks in opposite orders', async () => {
    const ids = Array.from({ length: 20 }, () => randomUUID());
    const pushEdits = taskIds =>
      user.pushMutations(...taskIds.map(id => buildMutation('task', id, { priority: 1 })));

    const results = await Promise.all([pushEdits(ids), pushEdits([...ids].reverse())]);

    expect(results.flat().filter(result => result.status === 'applied')).toHaveLength(40);
  });
});

describe('rejection', () => {
  it.each([
    ['validation_failed', { priority: 9 }],
    ['not_found', { projectId: randomUUID() }],
  ])('applies the mutations around one that fails with %s', async (code, invalidFields) => {
    const results = await user.pushMutations(
      buildMutation('task', randomUUID(), { title: 'First' }),
      buildMutation('task', randomUUID(), invalidFields),
      buildMutation('task', randomUUID(), { title: 'Third' }),
    );

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', code, record: null },
      { status: 'applied' },
    ]);
  });

  it("returns the server's record for a rejected update", async () => {
    const [result] = await user.pushMutations(buildEdit('10:00', { title: 'x'.repeat(501) }));

    expect(result).toMatchObject({ status: 'rejected', record: { title: 'Original' } });
  });

  it('never inserts for a mutation marked isUpdate', async () => {
    const [result] = await user.pushMutations(
      buildMutation('task', randomUUID(), { title: 'Edit' }, { isUpdate: true }),
    );

    expect(result).toMatchObject({ status: 'rejected', code: 'not_found' });
  });

  it.each([
    ['unknown', 'invoice'],
    ['not convertible to a string', { toString: null }],
  ])('rejects an entityType that is %s', async (_description, entityType) => {
    const [result] = await user.pushMutations(buildMutation(entityType, randomUUID(), {}));

    expect(result.code).toBe('validation_failed');
  });

  it('returns 400 for more than 200 mutations', async () => {
    const mutations = Array.from({ length: 201 }, () => buildEdit('10:00', {}));

    expect((await user.http.post('/sync').send({ mutations })).status).toBe(400);
  });
});

describe('a push with a cursor', () => {
  let cursor;
  beforeEach(async () => {
    ({ cursor } = await user.pullChanges());
  });

  const sendRename = () =>
    user.http.post('/sync').send({ cursor, mutations: [buildEdit('10:00', { title: 'Renamed' })] });
  const simulateRestore = () =>
    server.database.query('UPDATE sync_epoch SET seed = gen_random_uuid()');

  it('is applied although there are later changes to pull', async () => {
    await user.createRecord('/tasks');

    expect((await sendRename()).body.results).toMatchObject([{ status: 'applied' }]);
  });

  it('returns 409 after a restore', async () => {
    await simulateRestore();

    expect((await sendRename()).body).toMatchObject({ status: 409, code: 'invalid_state' });
  });

  it('writes nothing after a restore', async () => {
    await simulateRestore();

    await sendRename();

    expect(await user.pullRecord('task', task.id)).toEqual(task);
  });
});
