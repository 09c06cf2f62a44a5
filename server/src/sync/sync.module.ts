import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { ProjectsModule } from '../projects/projects.module.js';
import { SharesModule } from '../shares/shares.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { ChangeListener } from './change-listener.js';
import { MutationDispatcher } from './mutation-dispatcher.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { RecordLoader } from './record-loader.js';
import { SyncController } from './sync.controller.js';
import { SyncRepository } from './sync.repository.js';

@Module({
  imports: [AuthModule, AccountModule, UsageModule, ProjectsModule, TasksModule, SharesModule],
  controllers: [SyncController],
  providers: [
    PushService,
    PullService,
    MutationDispatcher,
    RecordLoader,
    ChangeListener,
    SyncRepository,
  ],
})
export class SyncModule {}
