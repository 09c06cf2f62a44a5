import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MEDIA_STORAGE } from '../../src/media/media-storage.js';
import { createBooking, createLink } from '../support/booking-fixtures.js';
import {
  createGoogleAccount,
  GoogleTestUser,
  runDelayedJobs,
  useGoogleTestServer,
} from '../support/google-test-user.js';
import { getStorageMb, listStoredFiles, PNG_CONTENT, uploadMedia } from '../support/media.js';
import { createShare, pullRecords } from '../support/shares.js';

const server = useGoogleTestServer();
let user;
let collaborator;

beforeEach(async () => {
  user = await server.createUser();
  collaborator = await server.createUser();
});

const deleteAccount = (owner = user) => owner.http.delete('/account').expect(204);

async function createSharedProject(owner, invitee) {
  const project = await owner.createRecord('/projects');
  await createShare(owner, 'project', project, invitee);
  return project;
}

it('does not report a signed-out session as a deleted account', async () => {
  await user.http.post('/auth/sign-out');

  expect((await user.http.get('/tasks')).body.isAccountDeleted).toBe(false);
});

describe('before the job runs', () => {
  it('ends the session of another device', async () => {
    const secondDevice = await server.createUser({ email: user.email });

    await deleteAccount();

    expect((await secondDevice.http.get('/tasks')).body).toMatchObject({
      status: 401,
      isAccountDeleted: true,
    });
  });

  it('refuses an MCP token', async () => {
    const { body } = await user.http.post('/mcp/tokens').send({ label: 'Editor' }).expect(201);

    await deleteAccount();

    expect((await server.http.post('/mcp').auth(body.token, { type: 'bearer' })).status).toBe(401);
  });

  it('closes booking links and booking pages', async () => {
    const link = await createLink(user);
    const { pagePath } = await createBooking(server, link);

    await deleteAccount();

    expect((await server.http.get(`/booking/${link.slug}`)).status).toBe(404);
    expect((await server.http.get(pagePath)).status).toBe(404);
  });

  it("removes shared records from a collaborator's devices", async () => {
    const project = await createSharedProject(user, collaborator);
    const task = await user.createRecord('/tasks', { projectId: project.id });

    await deleteAccount();

    expect(await collaborator.pullRecord('project', project.id)).toBeNull();
    expect(await collaborator.pullRecord('task', task.id)).toBeNull();
  });

  it('removes the shares that the user received', async () => {
    await createSharedProject(collaborator, user);

    await deleteAccount();

    expect(await pullRecords(collaborator, 'share')).toEqual([]);
  });

  it('refuses a signed media URL', async () => {
    const { url } = await uploadMedia(user);

    await deleteAccount();

    expect((await fetch(url)).status).toBe(404);
  });

  it('lets the address start an account that the job leaves alone', async () => {
    await user.createRecord('/tasks', { title: 'Old' });
    await deleteAccount();

    const newUser = await server.createUser({ email: user.email });
    await newUser.createRecord('/tasks', { title: 'New' });
    await server.runDueJobs();

    expect(await newUser.listRecords('/tasks')).toMatchObject([{ title: 'New' }]);
  });

  it('signs the Google account in to a new account', async () => {
    const idToken = await server.fakes.google.issueIdToken(createGoogleAccount(server));
    const signIn = async () =>
      (await server.http.post('/auth/google').send({ idToken }).expect(200)).body.user;
    const { id, email } = await signIn();

    await deleteAccount(await server.createUser({ email }));

    expect(await signIn()).toMatchObject({ email, id: expect.not.stringContaining(id) });
  });
});

describe('after the jobs have run', () => {
  it('has revoked the Google grant and left the events at Google', async () => {
    const googleUser = await GoogleTestUser.createConnected(server);
    await googleUser.createPushedEvent({ title: 'Dentist' });

    await deleteAccount(googleUser.api);
    await server.runDueJobs();

    expect(googleUser.google.refreshTokens.size).toBe(0);
    expect(googleUser.calendar.listActiveEvents()).toHaveLength(1);
  });

  it("has sent none of the user's queued mail", async () => {
    await createSharedProject(user, collaborator);

    await deleteAccount();
    await server.runDueJobs();

    expect(server.fakes.smtp.findMessages(collaborator.email)).toEqual([]);
  });

  it("has sent the mail of an address that contains the user's", async () => {
    const email = `other.${user.email}`;
    await createSharedProject(collaborator, { email });

    await deleteAccount();
    await server.runDueJobs();

    expect(server.fakes.smtp.findMessages(email)).toHaveLength(1);
  });

  it("has detached a collaborator's event from the user's project", async () => {
    const project = await createSharedProject(user, collaborator);
    const event = await collaborator.createRecord('/events', { projectId: project.id });
    await deleteAccount();
    const { cursor } = await collaborator.pullChanges();

    await server.runDueJobs();

    const { changes } = await collaborator.pullChanges({ since: cursor });
    expect(changes).toMatchObject([{ record: { id: event.id, projectId: null } }]);
  });

  it('has removed the files despite a storage failure', async () => {
    await uploadMedia(user);
    vi.spyOn(server.app.get(MEDIA_STORAGE), 'deleteUserFiles').mockRejectedValueOnce(
      new Error('EIO'),
    );
    await deleteAccount();
    await server.runDueJobs();

    await runDelayedJobs(server);

    expect(listStoredFiles(server, user)).toEqual([]);
  });
});

describe("an image that the user added to a collaborator's note", () => {
  let image;

  beforeEach(async () => {
    const note = await collaborator.createRecord('/notes');
    await createShare(collaborator, 'note', note, user);
    image = await uploadMedia(user);
    await user.updateRecord('/notes', note.id, { blocks: [{ type: 'image', imageId: image.id }] });
    await deleteAccount();
    await server.runDueJobs();
    await runDelayedJobs(server);
  });

  it('stays readable', async () => {
    const { body } = await collaborator.http.get(`/media/${image.id}/url`).expect(200);

    expect(Buffer.from(await (await fetch(body.url)).arrayBuffer())).toEqual(PNG_CONTENT);
  });

  it("counts toward the collaborator's storage", async () => {
    expect(await getStorageMb(collaborator)).toBe(1);
  });
});
