import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { JobRunner } from './job-runner.js';

@Module({ imports: [DiscoveryModule], providers: [JobRunner] })
export class JobsModule {}
