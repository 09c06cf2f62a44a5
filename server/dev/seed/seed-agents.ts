import assert from 'node:assert/strict';
import { AgentRunsRepository } from '../../src/agents/agent-runs.repository.js';
import type { AgentRun } from '../../src/agents/agent-runs.dto.js';
import { buildCitations } from '../../src/agents/build-citations.js';
import { LOG_STRINGS } from '../../src/agents/log-strings.js';
import { appendStep, type StoredRun } from '../../src/agents/stored-run.js';
import type { Page } from '../../src/common/pagination.js';
import { Database } from '../../src/database/database.js';
import { getKnowledgeAttachmentId } from '../../src/domain/knowledge.js';
import type { KnowledgeItem } from '../../src/knowledge/knowledge-items.dto.js';
import { DEMO_RUNS, type DemoRun, RESEARCHER_AGENT } from './demo-agents.js';
import { CONTRACT_PAGES } from './demo-contract.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient } from './seed-client.js';

type RunProgress = Pick<StoredRun, 'state' | 'steps' | 'question' | 'result'>;

export async function seedAgents({ owner, projectIds }: DemoWorkspace): Promise<void> {
  const { items } = await owner.sendRequest<Page<KnowledgeItem>>('GET', '/knowledge-items');
  const contract = items.find(item => item.title.endsWith('.pdf'));
  assert(contract, 'seedKnowledge must run before seedAgents');
  const agentId = await owner.createRecord('/agents', {
    name: owner.translateText(RESEARCHER_AGENT.name),
    instructions: owner.translateText(RESEARCHER_AGENT.instructions),
  });
  const attachmentId = getKnowledgeAttachmentId(contract.baseId, 'agent', agentId);
  await owner.sendRequest('PATCH', `/knowledge-attachments/${attachmentId}`, {
    baseId: contract.baseId,
    targetType: 'agent',
    targetId: agentId,
  });
  for (const demoRun of DEMO_RUNS) {
    const taskId = await owner.createRecord('/tasks', {
      title: owner.translateText(demoRun.taskTitle),
      projectId: projectIds.workshop,
      assigneeAgentId: agentId,
    });
    await overwriteRun(owner, taskId, buildProgress(owner, demoRun, contract));
  }
}

/** The demo account has no AI consent, so the run that the assignment started has failed. */
async function overwriteRun(
  client: SeedClient,
  taskId: string,
  progress: RunProgress,
): Promise<void> {
  const { app } = client.target;
  const { items } = await client.sendRequest<Page<AgentRun>>('GET', `/agent-runs?taskId=${taskId}`);
  const [failedRun] = items;
  assert(failedRun, `Task ${taskId} has no run`);
  const run = {
    ...failedRun,
    ...progress,
    failureReason: null,
    pendingStepId: null,
    reservation: null,
  };
  await app.get(Database).runTransaction(async transaction => {
    await app.get(AgentRunsRepository).saveRun(transaction, run);
    transaction.recordChange('agentRun', run.id, [run.ownerId]);
  });
}

function buildProgress(client: SeedClient, demoRun: DemoRun, contract: KnowledgeItem): RunProgress {
  const { page, outcome } = demoRun;
  const { formatSearch, formatRead, finish } = LOG_STRINGS[client.session.user.locale];
  const contractPage = CONTRACT_PAGES[page - 1];
  assert(contractPage, `The contract has no page ${page}`);
  const passage = {
    itemId: contract.id,
    title: contract.title,
    text: client.translateText(contractPage.text),
    page,
    startSec: null,
    categories: ['knowledge'] as const,
    readPosition: { sectionIndex: page, offset: 0 },
  };
  const query = client.translateText(demoRun.query);
  const steps = appendStep(
    appendStep([], { type: 'search', input: query, text: formatSearch(query) }, [passage]),
    { type: 'read', input: 'S1', text: formatRead(contract.title, page) },
    [passage],
  );
  if ('question' in outcome) {
    const question = client.translateText(outcome.question);
    return {
      state: 'needs_input',
      steps: appendStep(steps, { type: 'ask', input: question }),
      question,
      result: null,
    };
  }
  return {
    state: 'done',
    steps: appendStep(steps, { type: 'finish', input: '', text: finish }),
    question: null,
    result: {
      text: client.translateText(outcome.text),
      citations: buildCitations([passage]),
      subtasks: outcome.subtasks.map(title => client.translateText(title)),
    },
  };
}
