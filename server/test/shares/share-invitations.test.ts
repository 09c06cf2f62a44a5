import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createShare, pullRecords, sendInvitation } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner, invitee, project, newEmail;
beforeEach(async () => {
  owner = await server.createUser({ name: 'Ada' });
  invitee = await server.createUser({ name: 'Grace' });
  project = await owner.createRecord('/projects', { title: 'Launch' });
  newEmail = `${randomUUID()}@example.test`;
});

async function receiveMessages(email) {
  await server.runDueJobs();
  return server.fakes.smtp.findMessages(email);
}

it('gives access to an invited address when it signs in', async () => {
  const task = await owner.createRecord('/tasks', { projectId: project.id });
  await createShare(owner, 'project', project, { email: newEmail.toUpperCase() });

  const newUser = await server.createUser({ email: newEmail });

  expect(await pullRecords(newUser, 'task')).toMatchObject([{ id: task.id }]);
});

it('gives no access after the invitation was deleted', async () => {
  const share = await createShare(owner, 'project', project, { email: newEmail });
  await owner.deleteRecord('/shares', share.id);

  const newUser = await server.createUser({ email: newEmail });

  expect(await pullRecords(newUser, 'project')).toEqual([]);
});

it('changes the role when an address is invited again', async () => {
  const share = await createShare(owner, 'project', project, invitee, 'editor');

  await createShare(owner, 'project', project, invitee, 'viewer');

  expect(await pullRecords(invitee, 'share')).toMatchObject([{ id: share.id, role: 'viewer' }]);
});

it.each([
  ['a malformed address', () => ({ email: 'grace@' })],
  ["the owner's address", () => ({ email: owner.email })],
  ['the role owner', () => ({ role: 'owner' })],
  ['a task', () => ({ itemType: 'task' })],
])('returns 400 for %s', async (_description, getOverrides) => {
  const invitation = { itemType: 'project', itemId: project.id, email: newEmail, role: 'viewer' };

  const response = await owner.http.post('/shares').send({ ...invitation, ...getOverrides() });

  expect(response.status).toBe(400);
});

it('returns 404 for a deleted project', async () => {
  await owner.deleteRecord('/projects', project.id);

  expect((await sendInvitation(owner, 'project', project, newEmail)).status).toBe(404);
});

it('returns 404 for a note in a deleted project', async () => {
  const note = await owner.createRecord('/notes', { projectId: project.id });
  await owner.deleteRecord('/projects', project.id);

  expect((await sendInvitation(owner, 'note', note, newEmail)).status).toBe(404);
});

describe('account privacy', () => {
  it('returns the same share whether or not the address has an account', async () => {
    const knownShare = await createShare(owner, 'project', project, invitee);
    const unknownShare = await createShare(owner, 'project', project, { email: newEmail });

    const { id, email, createdAt, updatedAt } = knownShare;
    expect(knownShare).toEqual({ ...unknownShare, id, email, createdAt, updatedAt });
  });

  it('omits the invitee from the synced share before acceptance', async () => {
    await createShare(owner, 'project', project, invitee);

    expect(await pullRecords(owner, 'share')).toMatchObject([{ userId: null, userName: null }]);
  });

  it('sends the owner no change when the invitee signs in and sets a name', async () => {
    await createShare(owner, 'project', project, { email: newEmail });
    const { cursor } = await owner.pullChanges();

    await server.createUser({ email: newEmail, name: 'Linus' });

    expect(await owner.pullChanges({ since: cursor })).toMatchObject({ changes: [], cursor });
  });

  it('includes the invitee after acceptance', async () => {
    const share = await createShare(owner, 'project', project, invitee);

    await invitee.http.post(`/shares/${share.id}/accept`).expect(200);

    expect(await pullRecords(owner, 'share')).toMatchObject([
      { userId: invitee.id, userName: 'Grace' },
    ]);
  });

  it('returns 404 when the owner accepts', async () => {
    const share = await createShare(owner, 'project', project, invitee);

    expect((await owner.http.post(`/shares/${share.id}/accept`)).status).toBe(404);
  });
});

describe('the invitation mail', () => {
  it('names the inviter, the item and the role', async () => {
    await createShare(owner, 'project', project, { email: newEmail }, 'viewer');

    const [message] = await receiveMessages(newEmail);

    expect(message.text).toContain(
      `Ada (${owner.email}) shared a project with you on Daykeel: “Launch”. You can view it.`,
    );
  });

  it("uses the recipient's language", async () => {
    await invitee.http.patch('/account').send({ locale: 'es' });
    await createShare(owner, 'project', project, invitee);

    expect(await receiveMessages(invitee.email)).toMatchObject([
      { subject: 'Ada ha compartido un proyecto contigo en Daykeel' },
    ]);
  });

  it("uses the inviter's language for an address without an account", async () => {
    await owner.http.patch('/account').send({ locale: 'ru' });
    await createShare(owner, 'project', project, { email: newEmail });

    expect(await receiveMessages(newEmail)).toMatchObject([
      { subject: 'Ada открывает вам доступ к проекту в Daykeel' },
    ]);
  });

  it('keeps a name with markup and line breaks as one line of text', async () => {
    await owner.http.patch('/account').send({ name: '<b>Ada</b>\r\nCc: other@example.test' });
    await createShare(owner, 'project', project, { email: newEmail });

    const [{ subject, cc, html }] = await receiveMessages(newEmail);

    expect({ subject, cc, html }).toEqual({
      subject: '<b>Ada</b> Cc: other@example.test shared a project with you on Daykeel',
    });
  });

  it('is sent once for a repeated invitation', async () => {
    await createShare(owner, 'project', project, invitee);
    await createShare(owner, 'project', project, invitee);

    expect(await receiveMessages(invitee.email)).toHaveLength(1);
  });
});

it('returns 429 for the 31st invitation in an hour', async () => {
  for (let index = 0; index < 30; index++) {
    await createShare(owner, 'project', project, { email: `invitee${index}@example.test` });
  }

  const response = await sendInvitation(owner, 'project', project, newEmail);

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});
