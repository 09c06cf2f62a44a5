// SCAFFOLD
import { Module } from '@nestjs/common';
import { CapturesRepository } from './captures.repository.js';
import { CapturesService } from './captures.service.js';
@Module({
  providers: [CapturesRepository, CapturesService],
  exports: [CapturesRepository, CapturesService],
})
export class CapturesModule {}
