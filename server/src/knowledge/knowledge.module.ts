import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotesModule } from '../notes/notes.module.js';
import { ItemLinksController } from './item-links.controller.js';
import { ItemLinksRepository } from './item-links.repository.js';
import { ItemLinksService } from './item-links.service.js';
import { ItemSectionsRepository } from './item-sections.repository.js';
import { ItemEventHandlers } from './item-event-handlers.js';
import { KnowledgeAttachmentsController } from './knowledge-attachments.controller.js';
import { KnowledgeAttachmentsRepository } from './knowledge-attachments.repository.js';
import { KnowledgeAttachmentsService } from './knowledge-attachments.service.js';
import { KnowledgeBasesController } from './knowledge-bases.controller.js';
import { KnowledgeBasesRepository } from './knowledge-bases.repository.js';
import { KnowledgeBasesService } from './knowledge-bases.service.js';
import { KnowledgeItemPurger } from './knowledge-item-purger.js';
import { KnowledgeItemsController } from './knowledge-items.controller.js';
import { KnowledgeItemsRepository } from './knowledge-items.repository.js';
import { KnowledgeItemsService } from './knowledge-items.service.js';

const EXPORTED_PROVIDERS = [
  KnowledgeBasesService,
  KnowledgeBasesRepository,
  KnowledgeItemsService,
  KnowledgeItemsRepository,
  ItemLinksService,
  ItemLinksRepository,
  KnowledgeAttachmentsService,
  KnowledgeAttachmentsRepository,
  ItemSectionsRepository,
];

@Module({
  imports: [AccessModule, MediaModule, NotesModule],
  controllers: [
    KnowledgeBasesController,
    KnowledgeItemsController,
    ItemLinksController,
    KnowledgeAttachmentsController,
  ],
  providers: [...EXPORTED_PROVIDERS, KnowledgeItemPurger, ItemEventHandlers],
  exports: EXPORTED_PROVIDERS,
})
export class KnowledgeModule {}
