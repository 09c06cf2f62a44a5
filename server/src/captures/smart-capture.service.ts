import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AiConsentService, type ConsentScope } from '../ai/ai-consent.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { getZonedDate } from '../common/zoned-time.js';
import { Database } from '../database/database.js';
import { getFirstDueDate } from '../domain/repeats.js';
import type { Project } from '../projects/projects.dto.js';
import { ProjectsService } from '../projects/projects.service.js';
import { captureUseCase, type ModelDraft } from './capture.use-case.js';
import type { CaptureDraft } from './captures.dto.js';
import type { CaptureProposal, Dictation, DictationRequest } from './smart-capture.dto.js';

const MAX_PROJECT_COUNT = 500;

@Injectable()
export class SmartCaptureService {
  constructor(
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly consentService: AiConsentService,
    private readonly projectsService: ProjectsService,
  ) {}

  /** Returns drafts and creates nothing. */
  async proposeDrafts(userId: string, text: string, signal: AbortSignal): Promise<CaptureProposal> {
    const consentScope: ConsentScope = { userId, categories: ['tasks'] };
    const { tz } = await this.consentService.requireConsent(this.database, consentScope);
    const { items } = await this.projectsService.listProjects(userId, { limit: MAX_PROJECT_COUNT });
    // The title of a shared project would need its owner's consent.
    const projects = items.filter(
      project => project.ownerId === userId && project.status === 'active',
    );
    const { drafts } = await this.aiGateway.generateResult({
      ...consentScope,
      useCase: captureUseCase,
      input: { text },
      optionalContext: [
        { name: 'projects', category: 'tasks', items: projects.map(project => project.title) },
      ],
      signal,
    });
    const today = getZonedDate(new Date(), tz);
    return { drafts: drafts.map(draft => buildDraft(draft, projects, today)) };
  }

  /** Stores neither the audio nor its text. */
  async transcribeDictation(
    userId: string,
    { file, language }: DictationRequest,
    signal: AbortSignal,
  ): Promise<Dictation> {
    const { segments } = await this.aiGateway.transcribeClip({
      userId,
      files: [file],
      language,
      signal,
    });
    return { text: segments.map(segment => segment.text).join(' ') };
  }
}

function buildDraft(
  { project, ...draft }: ModelDraft,
  projects: Project[],
  today: string,
): CaptureDraft {
  return {
    ...draft,
    id: randomUUID(),
    notes: draft.notes || null,
    dueDate: draft.dueDate ?? getDefaultDueDate(draft, today),
    projectId:
      projects.find(({ title }) => title.toLowerCase() === project?.toLowerCase())?.id ?? null,
  };
}

function getDefaultDueDate(
  { type, dueTime, repeatRule }: Pick<ModelDraft, 'type' | 'dueTime' | 'repeatRule'>,
  today: string,
): string | null {
  if (repeatRule !== null) {
    return getFirstDueDate(repeatRule, today);
  }
  return type === 'event' || dueTime !== null ? today : null;
}
