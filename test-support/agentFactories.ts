import { buildRecord } from './factories';

export function buildAgent(overrides = {}) {
  return buildRecord({ name: 'Researcher', instructions: 'Name your sources.', ...overrides });
}

/** Each of `logEntries` is `[type, text]`. */
export function buildRun(task, { logEntries = [], ...overrides } = {}) {
  return buildRecord({
    agentId: task.assigneeAgentId,
    taskId: task.id,
    state: 'running',
    failureReason: null,
    log: logEntries.map(([type, text]) => ({ at: task.updatedAt, type, text })),
    question: null,
    reply: null,
    result: null,
    ...overrides,
  });
}
