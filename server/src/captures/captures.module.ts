import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AiModule } from '../ai/ai.module.js';
import { ProjectsModule } from '../projects/projects.module.js';
import { CapturesController } from './captures.controller.js';
import { CapturesRepository } from './captures.repository.js';
import { CapturesService } from './captures.service.js';
import { SmartCaptureController } from './smart-capture.controller.js';
import { SmartCaptureService } from './smart-capture.service.js';

@Module({
  imports: [AccessModule, AiModule, ProjectsModule],
  controllers: [CapturesController, SmartCaptureController],
  providers: [CapturesRepository, CapturesService, SmartCaptureService],
  exports: [CapturesRepository, CapturesService],
})
export class CapturesModule {}
