import { Inject, Injectable } from '@nestjs/common';
import { AiGateway } from '../ai/ai.gateway.js';
import { getMaxInputBytes } from '../ai/build-prompt.js';
import { truncateText } from '../common/text.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { MAX_SEARCH_QUERY_LENGTH } from '../domain/search.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import { type AgentAction, agentStepUseCase } from './agent-step.use-case.js';
import { buildCitations } from './build-citations.js';
import { buildStepInput } from './build-step-input.js';
import { KnowledgeReader } from './knowledge-reader.js';
import { LOG_STRINGS } from './log-strings.js';
import type { RunContext } from './run-guard.js';
import { appendStep, type Source, type StoredRun } from './stored-run.js';

const READ_SHARE_OF_INPUT = 0.25;

/** Asks the model for one action and carries it out. It writes nothing. */
@Injectable()
export class StepExecutor {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly aiGateway: AiGateway,
    private readonly tasksRepository: TasksRepository,
    private readonly reader: KnowledgeReader,
  ) {}

  /** Returns the run as it is after the step. */
  async executeStep(context: RunContext, signal: AbortSignal): Promise<StoredRun> {
    const action = await this.requestAction(context, signal);
    switch (action.action) {
      case 'search':
        return this.searchKnowledge(context, action.text);
      case 'read':
        return this.readSource(context, action.text);
      case 'ask':
        return askQuestion(context.run, action.text);
      case 'finish':
        return this.finishRun(context, action);
    }
  }

  private async requestAction(context: RunContext, signal: AbortSignal): Promise<AgentAction> {
    const steps = await this.reader.loadReadableSteps(context);
    const baseIds = await this.reader.findBaseIds(context);
    const subtasks = await this.tasksRepository.findLiveSubtasks(this.database, context.task.id);
    return this.aiGateway.generatePrepaidResult({
      ...context.consentScope,
      useCase: agentStepUseCase,
      input: buildStepInput(context, steps, baseIds.length > 0, this.getInputByteLimit(context)),
      optionalContext: [
        { name: 'existingSubtasks', category: 'tasks', items: subtasks.map(task => task.title) },
      ],
      signal,
    });
  }

  private async searchKnowledge(context: RunContext, modelQuery: string): Promise<StoredRun> {
    const { run, user } = context;
    const query = truncateText(modelQuery, MAX_SEARCH_QUERY_LENGTH);
    const passages = await this.reader.searchPassages(context, query);
    const text = LOG_STRINGS[user.locale].formatSearch(query);
    const steps = appendStep(run.steps, { type: 'search', input: query, text }, passages);
    return { ...run, steps };
  }

  private async readSource(context: RunContext, reference: string): Promise<StoredRun> {
    const { run, user } = context;
    const [source] = await this.resolveReferences(context, [reference]);
    const maxBytes = Math.floor(this.getInputByteLimit(context) * READ_SHARE_OF_INPUT);
    const passages = source ? await this.reader.readPassages(source, maxBytes) : [];
    const [firstPassage] = passages;
    const { formatRead, emptyRead } = LOG_STRINGS[user.locale];
    const text = firstPassage ? formatRead(firstPassage.title, firstPassage.page) : emptyRead;
    const steps = appendStep(run.steps, { type: 'read', input: reference, text }, passages);
    return { ...run, steps };
  }

  private async finishRun(context: RunContext, action: AgentAction): Promise<StoredRun> {
    const { run, user } = context;
    const result = {
      text: action.text,
      citations: buildCitations(await this.resolveReferences(context, action.citations)),
      subtasks: [...new Set(action.subtasks)],
    };
    const text = LOG_STRINGS[user.locale].finish;
    const steps = appendStep(run.steps, { type: 'finish', input: '', text });
    return { ...run, state: 'done', result, steps };
  }

  /** Ignores a reference that the run was never shown, or whose source it may no longer read. */
  private async resolveReferences(context: RunContext, references: string[]): Promise<Source[]> {
    const sources = (await this.reader.loadReadableSteps(context)).flatMap(step => step.sources);
    // Models also write a reference as `[S1]`, or several in one string.
    return (references.join().match(/\bS\d+/g) ?? []).flatMap(
      reference => sources.find(source => source.reference === reference) ?? [],
    );
  }

  private getInputByteLimit({ user }: RunContext): number {
    return getMaxInputBytes(agentStepUseCase, user, this.config.AI_CONTEXT_TOKENS);
  }
}

function askQuestion(run: StoredRun, question: string): StoredRun {
  const steps = appendStep(run.steps, { type: 'ask', input: question });
  return { ...run, state: 'needs_input', question, reply: null, steps };
}
