import { Injectable } from '@nestjs/common';
import { hasConsent } from '../ai/ai-consent.service.js';
import { truncateText } from '../common/text.js';
import { Database } from '../database/database.js';
import { CONSENT_CATEGORIES_BY_ITEM_TYPE } from '../domain/agents.js';
import { ItemSectionsRepository } from '../knowledge/item-sections.repository.js';
import { KnowledgeAttachmentsRepository } from '../knowledge/knowledge-attachments.repository.js';
import { KnowledgeItemsRepository } from '../knowledge/knowledge-items.repository.js';
import { SearchService } from '../search/search.service.js';
import type { RunContext } from './run-guard.js';
import type { ItemPassage, RunStep } from './stored-run.js';
import { TextPositionsRepository } from './text-positions.repository.js';

const MAX_HIT_COUNT = 5;
const MAX_READ_SECTION_COUNT = 40;
/** An estimate of what a source's reference, title and JSON syntax add to the prompt. */
const SOURCE_OVERHEAD_BYTES = 120;

/** A run's only access to knowledge: the bases that its owner attached to the agent or to the task's project. */
@Injectable()
export class KnowledgeReader {
  constructor(
    private readonly database: Database,
    private readonly attachmentsRepository: KnowledgeAttachmentsRepository,
    private readonly itemsRepository: KnowledgeItemsRepository,
    private readonly sectionsRepository: ItemSectionsRepository,
    private readonly positionsRepository: TextPositionsRepository,
    private readonly searchService: SearchService,
  ) {}

  async findBaseIds({ user, agent, task }: RunContext): Promise<string[]> {
    if (!hasConsent(user, 'knowledge')) {
      return [];
    }
    const { database, attachmentsRepository } = this;
    const agentBaseIds = await attachmentsRepository.findAttachedBaseIds(
      database,
      user.id,
      'agent',
      agent.id,
    );
    const projectBaseIds = task.projectId
      ? await attachmentsRepository.findAttachedBaseIds(
          database,
          user.id,
          'project',
          task.projectId,
        )
      : [];
    return [...agentBaseIds, ...projectBaseIds];
  }

  /** The run's steps, without the sources whose item has since been deleted, moved or detached. */
  async loadReadableSteps(context: RunContext): Promise<RunStep[]> {
    const { steps } = context.run;
    const baseIds = await this.findBaseIds(context);
    const itemIds = new Set(steps.flatMap(step => step.sources).map(source => source.itemId));
    const readableItemIds = new Set<string>();
    for (const itemId of itemIds) {
      const item = await this.itemsRepository.findLiveById(this.database, itemId);
      if (item && baseIds.includes(item.baseId)) {
        readableItemIds.add(itemId);
      }
    }
    return steps.map(step => ({
      ...step,
      sources: step.sources.filter(source => readableItemIds.has(source.itemId)),
    }));
  }

  async searchPassages(context: RunContext, query: string): Promise<ItemPassage[]> {
    const baseIds = await this.findBaseIds(context);
    const hits = await this.searchService.searchBasesForModel(context.user.id, baseIds, query);
    const passages: ItemPassage[] = [];
    for (const hit of hits.slice(0, MAX_HIT_COUNT)) {
      const { entityId, title, excerpt, page, startSec } = hit.result;
      const item = await this.itemsRepository.findLiveById(this.database, entityId);
      if (item) {
        passages.push({
          itemId: item.id,
          title,
          text: excerpt,
          page,
          startSec,
          categories: CONSENT_CATEGORIES_BY_ITEM_TYPE[item.type],
          readPosition: await this.positionsRepository.findHitPosition(this.database, hit),
        });
      }
    }
    return passages.filter(
      (passage, index) => !passages.slice(0, index).some(better => isSameMatch(better, passage)),
    );
  }

  /** Returns about `maxBytes` from a source of `loadReadableSteps`, as one passage per page or segment. */
  async readPassages(source: ItemPassage, maxBytes: number): Promise<ItemPassage[]> {
    const { sectionIndex, offset } = source.readPosition;
    const sections = await this.sectionsRepository.findSections(
      this.database,
      source.itemId,
      sectionIndex,
      MAX_READ_SECTION_COUNT,
    );
    const passages: ItemPassage[] = [];
    let remainingBytes = maxBytes;
    for (const [index, section] of sections.entries()) {
      const startOffset = index === 0 ? offset : 0;
      const text = truncateToBytes(section.text.slice(startOffset), remainingBytes);
      if (text !== '') {
        const readPosition = {
          sectionIndex: sectionIndex + index,
          offset: startOffset + text.length,
        };
        passages.push({ ...source, ...section, text, readPosition });
        remainingBytes -= Buffer.byteLength(text) + SOURCE_OVERHEAD_BYTES;
      }
    }
    return passages;
  }
}

/** Chunks overlap, so a search can find one match twice. */
function isSameMatch(left: ItemPassage, right: ItemPassage): boolean {
  return (
    left.itemId === right.itemId &&
    left.readPosition.sectionIndex === right.readPosition.sectionIndex &&
    Math.abs(left.readPosition.offset - right.readPosition.offset) < left.text.length
  );
}

function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(Math.max(maxBytes, 0)));
  return truncateText(text, read);
}
