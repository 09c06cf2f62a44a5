import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AccountModule } from '../account/account.module.js';
import { MailModule } from '../mail/mail.module.js';
import { NotesModule } from '../notes/notes.module.js';
import { TasksModule } from '../tasks/tasks.module.js';
import { DeletionEventHandlers } from './deletion-event-handlers.js';
import { ShareEventHandlers } from './share-event-handlers.js';
import { ShareWriter } from './share-writer.js';
import { SharedItemsRepository } from './shared-items.repository.js';
import { SharesController } from './shares.controller.js';
import { SharesRepository } from './shares.repository.js';
import { SharesService } from './shares.service.js';

@Module({
  imports: [AccessModule, AccountModule, MailModule, NotesModule, TasksModule],
  controllers: [SharesController],
  providers: [
    SharesService,
    SharesRepository,
    SharedItemsRepository,
    ShareWriter,
    ShareEventHandlers,
    DeletionEventHandlers,
  ],
  exports: [SharesRepository],
})
export class SharesModule {}
