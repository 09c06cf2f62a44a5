import type { AiUseCase } from '../ai/ai-use-case.js';
import { agentStepUseCase } from '../agents/agent-step.use-case.js';
import { captureUseCase } from '../captures/capture.use-case.js';
import { dailyPlanUseCase } from '../daily-plans/daily-plan.use-case.js';
import { projectPlanUseCase } from '../project-plans/project-plan.use-case.js';
import { meetingSummaryUseCase } from '../recordings/meeting-summary.use-case.js';
import { nextStepUseCase } from '../task-help/next-step.use-case.js';
import { taskStepsUseCase } from '../task-help/task-steps.use-case.js';

/** The use case of every `*.use-case.ts` file. */
export const AI_USE_CASES: AiUseCase<object, unknown>[] = [
  agentStepUseCase,
  captureUseCase,
  dailyPlanUseCase,
  projectPlanUseCase,
  meetingSummaryUseCase,
  nextStepUseCase,
  taskStepsUseCase,
];
