import { type ChatRequest, parseFakePrompt } from './fake-prompt.js';
import { buildProjectPlanReply } from './project-plan-reply.js';

export function buildChatReply(request: ChatRequest): object {
  const useCaseName = request.response_format.json_schema.name;
  switch (useCaseName) {
    case 'project_plan':
      return buildProjectPlanReply(parseFakePrompt(request));
    default:
      throw new Error(`The fake model has no reply for use case ${useCaseName}`);
  }
}
