import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { AgentsModule } from '../agents/agents.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { BookingModule } from '../booking/booking.module.js';
import { CapturesModule } from '../captures/captures.module.js';
import { DailyPlansModule } from '../daily-plans/daily-plans.module.js';
import { EventsModule } from '../events/events.module.js';
import { GoogleModule } from '../google/google.module.js';
import { KnowledgeModule } from '../knowledge/knowledge.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotesModule } from '../notes/notes.module.js';
import { ProjectsModule } from '../projects/projects.module.js';
import { RecordingsModule } from '../recordings/recordings.module.js';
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
  imports: [
    AuthModule,
    AccountModule,
    UsageModule,
    ProjectsModule,
    TasksModule,
    SharesModule,
    MediaModule,
    NotesModule,
    EventsModule,
    GoogleModule,
    KnowledgeModule,
    BookingModule,
    CapturesModule,
    RecordingsModule,
    DailyPlansModule,
    AgentsModule,
  ],
  controllers: [SyncController],
  providers: [
    PushService,
    PullService,
    MutationDispatcher,
    RecordLoader,
    ChangeListener,
    SyncRepository,
  ],
  exports: [RecordLoader, SyncRepository],
})
export class SyncModule {}
