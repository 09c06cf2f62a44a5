import { buildAgentStepReply } from './agent-step-reply.js';
import { buildCaptureReply } from './capture-reply.js';
import { buildDailyPlanReply } from './daily-plan-reply.js';
import { type ChatRequest, parseFakePrompt } from './fake-prompt.js';
import { buildMeetingSummaryReply } from './meeting-summary-reply.js';
import { buildNextStepReply } from './next-step-reply.js';
import { buildProjectPlanReply } from './project-plan-reply.js';
import { buildTaskStepsReply } from './task-steps-reply.js';

export function buildChatReply(request: ChatRequest): object {
  const useCaseName = request.response_format.json_schema.name;
  switch (useCaseName) {
    case 'project_plan':
      return buildProjectPlanReply(parseFakePrompt(request));
    case 'capture':
      return buildCaptureReply(parseFakePrompt(request));
    case 'meeting_summary':
      return buildMeetingSummaryReply(parseFakePrompt(request));
    case 'daily_plan':
      return buildDailyPlanReply(parseFakePrompt(request));
    case 'task_steps':
      return buildTaskStepsReply(parseFakePrompt(request));
    case 'next_step':
      return buildNextStepReply(parseFakePrompt(request));
    case 'agent_step':
      return buildAgentStepReply(parseFakePrompt(request));
    default:
      throw new Error(`The fake model has no reply for use case ${useCaseName}`);
  }
}
