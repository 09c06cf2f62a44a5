import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createShare, pullRecords } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const WRITE_COUNT = 8;

const server = useTestServer();
let owner, member, project;
beforeEach(async () => {
  owner = await server.createUser();
  member = await server.createUser();
  project = await owner.createRecord('/projects');
});

/** Starts `changeShare` between two groups of parallel creates in the project. */
function raceWithCreates(collectionPath, changeShare) {
  const startCreates = () =>
    Array.from({ length: WRITE_COUNT / 2 }, () =>
      owner.createRecord(collectionPath, { projectId: project.id }),
    );
  return Promise.all([...startCreates(), changeShare(), ...startCreates()]);
}

describe('concurrent requests', { repeats: 4 }, () => {
  it.each(['task', 'note'])('deliver every %s created during sharing', async entityType => {
    await raceWithCreates(`/${entityType}s`, () => createShare(owner, 'project', project, member));

    expect(await pullRecords(member, entityType)).toHaveLength(WRITE_COUNT);
  });

  it.each(['task', 'note'])('remove every %s created during revocation', async entityType => {
    const share = await createShare(owner, 'project', project, member);

    await raceWithCreates(`/${entityType}s`, () => owner.deleteRecord('/shares', share.id));

    expect(await pullRecords(member, entityType)).toEqual([]);
  });

  it('remove a note whose two shares are revoked at once', async () => {
    const note = await owner.createRecord('/notes', { projectId: project.id });
    const shares = [
      await createShare(owner, 'project', project, member),
      await createShare(owner, 'note', note, member),
    ];

    await Promise.all(shares.map(share => member.deleteRecord('/shares', share.id)));

    expect(await pullRecords(member, 'note')).toEqual([]);
  });

  it('give access to an address that signs in during its invitation', async () => {
    const email = `${randomUUID()}@example.test`;

    const [, invitee] = await Promise.all([
      createShare(owner, 'project', project, { email }),
      server.createUser({ email }),
    ]);

    expect(await pullRecords(invitee, 'project')).toHaveLength(1);
  });
});
