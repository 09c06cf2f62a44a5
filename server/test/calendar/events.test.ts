import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { EventsService } from '../../src/events/events.service.js';
import { buildWrite } from '../../src/records/record-write.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const TIMES = { start: '2027-03-01T10:00:00.000Z', end: '2027-03-01T11:00:00.000Z' };

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

function importEvent(id, fields) {
  return server.database.runTransaction(transaction =>
    server.app.get(EventsService).importEvent(transaction, user.id, buildWrite(id, fields)),
  );
}

describe('PATCH /events/:id', () => {
  it('creates a busy event from a title and two instants with offsets', async () => {
    await user.createRecord('/events', {
      title: 'Review',
      start: '2027-03-01T10:00:00+03:00',
      end: '2027-03-01T03:30:00-05:00',
    });

    expect(await user.listRecords('/events')).toMatchObject([
      {
        title: 'Review',
        start: '2027-03-01T07:00:00.000Z',
        end: '2027-03-01T08:30:00.000Z',
        isAllDay: false,
        isBusy: true,
        source: 'local',
      },
    ]);
  });

  it.each([
    ['2027-03-01', { end: '2027-03-02', isAllDay: true }],
    [TIMES.start, { end: TIMES.end, isAllDay: false }],
  ])('derives end and isAllDay from start %s', async (start, expected) => {
    await user.createRecord('/events', { start });

    expect(await user.listRecords('/events')).toMatchObject([{ start, ...expected }]);
  });

  it.each([
    { start: TIMES.end, end: TIMES.start },
    { start: '2027-03-01', end: '2027-03-01' },
    { start: '2027-03-01', end: TIMES.end },
    { ...TIMES, isAllDay: true },
    { start: '2027-03-01T10:00:00' },
    { start: '2027-02-30' },
  ])('returns 400 for %o', async fields => {
    const response = await user.http.patch(`/events/${randomUUID()}`).send(fields);

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });

  it('ignores server-only fields', async () => {
    const fields = { source: 'google', externalId: 'remote', isReadOnly: true };

    const event = await user.createRecord('/events', fields);

    expect(event).toMatchObject({ source: 'local', externalId: null, isReadOnly: false });
  });

  it('keeps the times of the later edit together', async () => {
    const event = await user.createRecord('/events', TIMES);
    const earlierEdit = { end: '2027-03-01T12:00:00Z', updatedAt: '2026-01-01T00:00:00Z' };

    expect(await user.updateRecord('/events', event.id, earlierEdit)).toMatchObject(TIMES);
  });
});

describe('GET /events', () => {
  it.each([
    ['2027-03-01T09:00:00Z', '2027-03-01T10:00:00Z', 0],
    ['2027-03-01T10:15:00Z', '2027-03-01T10:30:00Z', 1],
    ['2027-03-01T11:00:00Z', '2027-03-01T12:00:00Z', 0],
    ['2027-03-01', '2027-03-01', 1],
    ['2027-03-02', undefined, 0],
    [undefined, '2027-02-28', 0],
  ])('from %s to %s returns %i of a 10:00-11:00 event', async (from, to, expectedCount) => {
    await user.createRecord('/events', TIMES);

    expect(await user.listRecords('/events', { from, to })).toHaveLength(expectedCount);
  });

  it.each([
    ['America/Los_Angeles', '2027-09-05T06:00:00Z', '2027-09-05T07:00:00Z', 0],
    ['America/Los_Angeles', '2027-09-06T06:00:00Z', '2027-09-06T07:00:00Z', 1],
    ['America/Los_Angeles', '2027-09-06', '2027-09-06', 0],
    ['Pacific/Auckland', '2027-09-04', '2027-09-04', 0],
    ['Pacific/Auckland', '2027-09-04T12:00:00Z', '2027-09-04T13:00:00Z', 1],
    ['Pacific/Auckland', '2027-09-05T12:00:00Z', '2027-09-05T13:00:00Z', 0],
  ])('in %s from %s to %s returns %i of an all-day event', async (tz, from, to, expectedCount) => {
    user = await server.createUser({ tz });
    await user.createRecord('/events', { start: '2027-09-05', end: '2027-09-06' });

    expect(await user.listRecords('/events', { from, to })).toHaveLength(expectedCount);
  });

  it('omits a deleted event', async () => {
    const event = await user.createRecord('/events');

    await user.deleteRecord('/events', event.id);

    expect(await user.listRecords('/events')).toEqual([]);
  });
});

describe('a read-only event', () => {
  let event;
  beforeEach(async () => {
    event = await importEvent(randomUUID(), { ...TIMES, source: 'google', isReadOnly: true });
  });

  it.each([
    { title: 'Renamed' },
    { end: '2027-03-01T12:00:00Z' },
    { deletedAt: '2027-01-01T00:00:00Z' },
  ])('rejects %o', async fields => {
    const results = await user.pushMutations(buildMutation('event', event.id, fields));

    expect(results).toMatchObject([{ status: 'rejected', code: 'forbidden' }]);
  });

  it('accepts a reminder', async () => {
    const updatedEvent = await user.updateRecord('/events', event.id, { reminderMin: 10 });

    expect(updatedEvent.reminderMin).toBe(10);
  });

  it('accepts an import', async () => {
    await importEvent(event.id, { title: 'Renamed remotely' });

    expect(await user.pullRecord('event', event.id)).toMatchObject({ title: 'Renamed remotely' });
  });
});

describe('an event in a project', () => {
  it("returns 404 for another user's project", async () => {
    const project = await (await server.createUser()).createRecord('/projects');

    const response = await user.http
      .patch(`/events/${randomUUID()}`)
      .send({ projectId: project.id });

    expect(response.status).toBe(404);
  });

  it('stays editable after the project is deleted', async () => {
    const project = await user.createRecord('/projects');
    const event = await user.createRecord('/events', { projectId: project.id });
    await user.deleteRecord('/projects', project.id);

    await user.updateRecord('/events', event.id, { title: 'Renamed' });

    expect(await user.listRecords('/events')).toMatchObject([{ title: 'Renamed' }]);
  });

  it('loses only its projectId when the project is purged', async () => {
    const project = await user.createRecord('/projects');
    const event = await user.createRecord('/events', { projectId: project.id });
    await server.deleteAndExpireRecord(user, '/projects', project.id);
    const { cursor } = await user.pullChanges();

    await server.runScheduledJob('purge_deleted_records');

    const { changes } = await user.pullChanges({ since: cursor });
    expect(changes.find(change => change.entityId === event.id).record.projectId).toBeNull();
  });
});

describe("another user's event", () => {
  let event;
  beforeEach(async () => {
    event = await (await server.createUser()).createRecord('/events');
  });

  it('is not listed', async () => {
    expect(await user.listRecords('/events')).toEqual([]);
  });

  it('rejects a mutation without returning the record', async () => {
    const results = await user.pushMutations(buildMutation('event', event.id, { title: 'Mine' }));

    expect(results).toMatchObject([{ status: 'rejected', code: 'not_found', record: null }]);
  });
});

it('purges an expired event from devices', async () => {
  const event = await user.createRecord('/events');
  await server.deleteAndExpireRecord(user, '/events', event.id);

  await server.runScheduledJob('purge_deleted_records');

  expect(await user.pullRecord('event', event.id)).toBeNull();
});
