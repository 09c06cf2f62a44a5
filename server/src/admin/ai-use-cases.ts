import type { AiUseCase } from '../ai/ai-use-case.js';
import { projectPlanUseCase } from '../project-plans/project-plan.use-case.js';
import { meetingSummaryUseCase } from '../recordings/meeting-summary.use-case.js';

/** The use case of every `*.use-case.ts` file. */
export const AI_USE_CASES: AiUseCase<object, unknown>[] = [
  projectPlanUseCase,
  meetingSummaryUseCase,
];
