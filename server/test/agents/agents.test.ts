import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { pullRecords } from '../support/shares.js';
import { createTestAgent } from '../support/test-agent.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let agent;
let user;
beforeEach(async () => {
  agent = await createTestAgent(server);
  user = agent.user;
});

it('lists an agent with its instructions', async () => {
  await user.updateRecord('/agents', agent.id, { instructions: 'Be brief' });

  expect(await user.listRecords('/agents')).toMatchObject([
    { name: 'Researcher', instructions: 'Be brief' },
  ]);
});

it('returns 404 when a deleted agent is assigned', async () => {
  await user.deleteRecord('/agents', agent.id);

  await expect(agent.assignTask()).rejects.toThrow('status 404');
});

describe("a deleted agent's runs", () => {
  beforeEach(async () => {
    await agent.runTask();
    await user.deleteRecord('/agents', agent.id);
  });

  it('are not listed', async () => {
    expect(await user.listRecords('/agent-runs')).toEqual([]);
  });

  it('are listed again after the agent is restored', async () => {
    await user.updateRecord('/agents', agent.id, { deletedAt: null });

    expect(await user.listRecords('/agent-runs')).toHaveLength(1);
  });
});

describe('another user', () => {
  let otherAgent;
  beforeEach(async () => {
    otherAgent = await createTestAgent(server);
  });

  it('cannot update the agent', async () => {
    const response = await otherAgent.user.http.patch(`/agents/${agent.id}`).send({ name: 'Mine' });

    expect(response.status).toBe(404);
  });

  it('cannot assign a task to the agent', async () => {
    const response = await otherAgent.user.http
      .patch(`/tasks/${randomUUID()}`)
      .send({ assigneeAgentId: agent.id });

    expect(response.status).toBe(404);
  });

  it('cannot attach a base to the agent', async () => {
    await expect(otherAgent.attachBase(otherAgent.base.id, 'agent', agent.id)).rejects.toThrow(
      'status 404',
    );
  });

  it("cannot list the agent's runs", async () => {
    await agent.runTask();

    expect(await otherAgent.user.listRecords('/agent-runs', { agentId: agent.id })).toEqual([]);
  });

  it.each(['reply', 'cancel', 'retry'])('gets 404 for %s', async command => {
    const run = await agent.runTask();

    const response = await otherAgent.user.http
      .post(`/agent-runs/${run.id}/${command}`)
      .send({ reply: 'Yes' });

    expect(response.status).toBe(404);
  });
});

describe('purging', () => {
  it("removes an agent's runs, attachments and assignments from devices", async () => {
    await agent.runTask();
    await server.deleteAndExpireRecord(user, '/agents', agent.id);
    const { cursor } = await user.pullChanges();

    await server.runScheduledJob('purge_deleted_records');

    const { changes } = await user.pullChanges({ since: cursor });
    expect(
      Object.fromEntries(changes.map(change => [change.entityType, change.record])),
    ).toMatchObject({
      agent: null,
      agentRun: null,
      knowledgeAttachment: null,
      task: { assigneeAgentId: null },
    });
  });

  it('removes only the runs of a purged task', async () => {
    const keptRun = await agent.runTask();
    const { taskId } = await agent.runTask();
    await server.deleteAndExpireRecord(user, '/tasks', taskId);

    await server.runScheduledJob('purge_deleted_records');

    expect(await pullRecords(user, 'agentRun')).toMatchObject([{ id: keptRun.id }]);
  });
});
