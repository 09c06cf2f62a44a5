import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CommonModule } from './common/common.module.js';
import type { Config } from './config/config.js';
import { JobsModule } from './jobs/jobs.module.js';
import { ProjectPlansModule } from './project-plans/project-plans.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { StatusModule } from './status/status.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TasksModule } from './tasks/tasks.module.js';
import { UsageModule } from './usage/usage.module.js';

@Module({
  imports: [
    StatusModule,
    JobsModule,
    AuthModule,
    AccountModule,
    UsageModule,
    SyncModule,
    ProjectsModule,
    TasksModule,
    ProjectPlansModule,
  ],
})
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(config)] };
  }
}
