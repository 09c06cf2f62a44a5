import { type DynamicModule, Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AccountModule } from './account/account.module.js';
import { AgentsModule } from './agents/agents.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookingModule } from './booking/booking.module.js';
import { CapturesModule } from './captures/captures.module.js';
import { CommonModule } from './common/common.module.js';
import type { Config } from './config/config.js';
import { DailyPlansModule } from './daily-plans/daily-plans.module.js';
import { DataExportModule } from './data-export/data-export.module.js';
import { EventsModule } from './events/events.module.js';
import { GoogleModule } from './google/google.module.js';
import { HolidaysModule } from './holidays/holidays.module.js';
import { IndexingModule } from './indexing/indexing.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { KnowledgeModule } from './knowledge/knowledge.module.js';
import { McpModule } from './mcp/mcp.module.js';
import { MediaModule } from './media/media.module.js';
import { NotesModule } from './notes/notes.module.js';
import { ProjectPlansModule } from './project-plans/project-plans.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { PurgeModule } from './purge/purge.module.js';
import { RecordingsModule } from './recordings/recordings.module.js';
import { SearchModule } from './search/search.module.js';
import { SharesModule } from './shares/shares.module.js';
import { StatusModule } from './status/status.module.js';
import { SubscriptionsModule } from './subscriptions/subscriptions.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TaskHelpModule } from './task-help/task-help.module.js';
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
    MediaModule,
    NotesModule,
    SharesModule,
    EventsModule,
    HolidaysModule,
    GoogleModule,
    SearchModule,
    KnowledgeModule,
    IndexingModule,
    BookingModule,
    CapturesModule,
    RecordingsModule,
    DailyPlansModule,
    TaskHelpModule,
    AgentsModule,
    McpModule,
    SubscriptionsModule,
    DataExportModule,
    AccountDeletionModule,
    PurgeModule,
  ],
})
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(config)] };
  }
}
