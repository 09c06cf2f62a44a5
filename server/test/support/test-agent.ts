import { getKnowledgeAttachmentId } from '../../src/domain/knowledge.js';
import { createTestBase } from './test-base.js';

/** An agent of a new user, with one attached base. */
class TestAgent {
  constructor(server, base, id) {
    this.server = server;
    this.base = base;
    this.user = base.user;
    this.id = id;
  }

  attachBase(baseId, targetType = 'agent', targetId = this.id) {
    const id = getKnowledgeAttachmentId(baseId, targetType, targetId);
    return this.user.updateRecord('/knowledge-attachments', id, { baseId, targetType, targetId });
  }

  detachBase() {
    const id = getKnowledgeAttachmentId(this.base.id, 'agent', this.id);
    return this.user.deleteRecord('/knowledge-attachments', id);
  }

  assignTask(fields = {}) {
    return this.user.createRecord('/tasks', {
      title: 'Deposit',
      assigneeAgentId: this.id,
      ...fields,
    });
  }

  /** Assigns a new task and returns its run once it has paused or ended. */
  async runTask(fields) {
    await this.assignTask(fields);
    return this.runUntilIdle();
  }

  async runUntilIdle() {
    await this.server.runDueJobs();
    return this.getLatestRun();
  }

  async getLatestRun() {
    return (await this.user.listRecords('/agent-runs', { agentId: this.id })).at(-1);
  }

  /** Sends `reply`, `cancel` or `retry` for the latest run and returns the response. */
  async sendCommand(command, body) {
    const { id } = await this.getLatestRun();
    return this.user.http.post(`/agent-runs/${id}/${command}`).send(body);
  }

  async getUsedRequestCount() {
    return (await this.user.http.get('/account/usage')).body.aiRequests;
  }
}

export async function createTestAgent(server, userSettings = {}) {
  const base = await createTestBase(server, {
    aiConsentCategories: ['tasks', 'knowledge'],
    ...userSettings,
  });
  const { id } = await base.user.createRecord('/agents', { name: 'Researcher' });
  const agent = new TestAgent(server, base, id);
  await agent.attachBase(base.id);
  return agent;
}

/** Each of `actions` is `[action, text, otherFields]`. */
export function scriptActions(server, ...actions) {
  for (const [action, text, otherFields] of actions) {
    server.fakes.ai.scriptedChatReplies.push({
      content: { action, text, citations: [], subtasks: [], ...otherFields },
    });
  }
}

/** The user message of every request to the model. */
export function listModelInputs(server) {
  return server.fakes.ai.chatRequests.map(request => request.messages[1].content);
}
