import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { IntervalRunner } from './interval-runner.js';
import { JobRunner } from './job-runner.js';
import { WorkerHeartbeatsRepository } from './worker-heartbeats.repository.js';
import { WorkerHeartbeatsService } from './worker-heartbeats.service.js';

@Module({
  imports: [DiscoveryModule],
  providers: [JobRunner, IntervalRunner, WorkerHeartbeatsService, WorkerHeartbeatsRepository],
})
export class JobsModule {}
