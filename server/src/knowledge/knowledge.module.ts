// SCAFFOLD
import { Module } from '@nestjs/common';
import { KnowledgeBasesRepository } from './knowledge-bases.repository.js';
import { KnowledgeBasesService } from './knowledge-bases.service.js';
import { KnowledgeItemsRepository } from './knowledge-items.repository.js';
import { KnowledgeItemsService } from './knowledge-items.service.js';
import { ItemLinksRepository } from './item-links.repository.js';
import { ItemLinksService } from './item-links.service.js';
import { KnowledgeAttachmentsRepository } from './knowledge-attachments.repository.js';
import { KnowledgeAttachmentsService } from './knowledge-attachments.service.js';
@Module({
  providers: [
    KnowledgeBasesRepository,
    KnowledgeBasesService,
    KnowledgeItemsRepository,
    KnowledgeItemsService,
    ItemLinksRepository,
    ItemLinksService,
    KnowledgeAttachmentsRepository,
    KnowledgeAttachmentsService,
  ],
  exports: [
    KnowledgeBasesRepository,
    KnowledgeBasesService,
    KnowledgeItemsRepository,
    KnowledgeItemsService,
    ItemLinksRepository,
    ItemLinksService,
    KnowledgeAttachmentsRepository,
    KnowledgeAttachmentsService,
  ],
})
export class KnowledgeModule {}
