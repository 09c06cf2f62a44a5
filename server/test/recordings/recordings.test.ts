import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { uploadMedia } from '../support/media.js';
import { AUDIO_CONSENT, createTestRecording, uploadSegment } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
afterEach(() => server.runDueJobs());

describe('the state of a recording', () => {
  async function createWithPendingUpload() {
    const user = await server.createUser(AUDIO_CONSENT);
    const { id: mediaId } = await user.createRecord('/media', { kind: 'audio' });
    const recording = await user.createRecord('/recordings', {
      audioSegments: [await uploadSegment(user, 3), { mediaId, durationSec: 3 }],
      hasEnded: true,
    });
    return { user, mediaId, recording };
  }

  it('is recording until hasEnded is true', async () => {
    const recording = await createTestRecording(server, { hasEnded: false });

    expect(await recording.runJobs()).toMatchObject({ state: 'recording', transcript: null });
  });

  it('is uploading while a segment has no content', async () => {
    const { recording } = await createWithPendingUpload();

    expect(recording.state).toBe('uploading');
  });

  it('becomes processing when the last segment arrives', async () => {
    const { user, mediaId, recording } = await createWithPendingUpload();

    await uploadMedia(user, { id: mediaId, content: buildWav(3) });

    expect(await user.pullRecord('recording', recording.id)).toMatchObject({ state: 'processing' });
  });

  it('returns 409 for Transcribe before the upload has finished', async () => {
    const { user, recording } = await createWithPendingUpload();

    const response = await user.http.post(`/recordings/${recording.id}/transcribe`);

    expect(response.status).toBe(409);
  });
});

describe('PATCH /recordings/:id', () => {
  it.each([{ audioSegments: [] }, { hasEnded: false }])(
    'returns 409 for %o after the end',
    async fields => {
      const { user, id } = await createTestRecording(server);

      const response = await user.http.patch(`/recordings/${id}`).send(fields);

      expect(response.status).toBe(409);
    },
  );

  it('returns 400 for a language that is not an ISO 639-1 code', async () => {
    const user = await server.createUser();

    const response = await user.http
      .patch(`/recordings/${randomUUID()}`)
      .send({ language: 'Russian' });

    expect(response.status).toBe(400);
  });

  it('returns 400 for a repeated mediaId', async () => {
    const user = await server.createUser();
    const segment = await uploadSegment(user, 1);

    const response = await user.http
      .patch(`/recordings/${randomUUID()}`)
      .send({ audioSegments: [segment, segment] });

    expect(response.status).toBe(400);
  });

  it('ignores server-only fields', async () => {
    const user = await server.createUser();

    const recording = await user.createRecord('/recordings', { state: 'ready', summary: 'Text' });

    expect(recording).toMatchObject({ state: 'recording', summary: null });
  });
});

describe("another user's recording", () => {
  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/transcribe'],
    ['post', '/cancel'],
  ])('returns 404 for %s /recordings/:id%s', async (method, suffix) => {
    const { id } = await createTestRecording(server);
    const otherUser = await server.createUser(AUDIO_CONSENT);

    const response = await otherUser.http[method](`/recordings/${id}${suffix}`).send({});

    expect(response.status).toBe(404);
  });

  it('is not covered by a share of its project', async () => {
    const recording = await createTestRecording(server);
    const editor = await server.createUser();
    const { id: projectId } = await recording.user.createRecord('/projects');
    await recording.user.http
      .post('/shares')
      .send({ itemType: 'project', itemId: projectId, email: editor.email, role: 'editor' })
      .expect(201);

    await recording.updateFields({ projectId });

    expect(await editor.pullRecord('recording', recording.id)).toBeUndefined();
    expect(await editor.listRecords('/recordings', { projectId })).toEqual([]);
  });

  it.each([
    ['media', async owner => ({ audioSegments: [await uploadSegment(owner, 1)] })],
    ['project', async owner => ({ projectId: (await owner.createRecord('/projects')).id })],
  ])('cannot be given the %s of the owner', async (_name, buildFields) => {
    const fields = await buildFields(await server.createUser());
    const otherUser = await server.createUser();

    const response = await otherUser.http.patch(`/recordings/${randomUUID()}`).send(fields);

    expect(response.status).toBe(404);
  });
});

describe('search', () => {
  it('finds a phrase at its second', async () => {
    const recording = await createTestRecording(server, { title: 'Venue' });
    await recording.runJobs();

    expect(await recording.searchText('revised budget')).toMatchObject([
      { entityType: 'recording', entityId: recording.id, title: 'Venue', startSec: 6 },
    ]);
  });

  it('finds an untranscribed recording by its title', async () => {
    const recording = await createTestRecording(server, { userSettings: {}, title: 'Kickoff' });
    await recording.runJobs();

    expect(await recording.searchText('kickoff')).toMatchObject([{ entityId: recording.id }]);
  });

  it('omits a deleted recording', async () => {
    const recording = await createTestRecording(server);
    await recording.runJobs();

    await recording.user.deleteRecord('/recordings', recording.id);

    expect(await recording.searchText('budget')).toEqual([]);
  });
});

it('purges a recording 30 days after its deletion', async () => {
  const recording = await createTestRecording(server);
  await server.database.query(
    `UPDATE recordings SET deleted_at = now() - interval '31 days' WHERE id = $1`,
    [recording.id],
  );

  await server.runScheduledJob('purge_deleted_records');

  expect(await recording.user.pullRecord('recording', recording.id)).toBeFalsy();
});
