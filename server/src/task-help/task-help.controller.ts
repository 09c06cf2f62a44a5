import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { DisconnectSignal, UserId } from '../common/request.decorators.js';
import {
  type NextStep,
  type NextStepRequest,
  nextStepRequestSchema,
  nextStepSchema,
  type TaskSteps,
  type TaskStepsRequest,
  taskStepsRequestSchema,
  taskStepsSchema,
} from './task-help.dto.js';
import { TaskHelpService } from './task-help.service.js';

@ApiBearerAuth()
@Controller('ai')
export class TaskHelpController {
  constructor(private readonly service: TaskHelpService) {}

  @Post('task-steps')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: taskStepsSchema })
  proposeSteps(
    @UserId() userId: string,
    @Body({ schema: taskStepsRequestSchema }) body: TaskStepsRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<TaskSteps> {
    return this.service.proposeSteps(userId, body.taskId, signal);
  }

  @Post('next-step')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: nextStepSchema })
  chooseNextStep(
    @UserId() userId: string,
    @Body({ schema: nextStepRequestSchema }) body: NextStepRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<NextStep> {
    return this.service.chooseNextStep(userId, body, signal);
  }
}
