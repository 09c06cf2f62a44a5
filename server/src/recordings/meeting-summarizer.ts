import { Inject, Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { getJsonByteCount, getMaxInputBytes } from '../ai/build-prompt.js';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { type MeetingSummary, meetingSummaryUseCase } from './meeting-summary.use-case.js';

/** Covers the JSON around the lines, and a date, language or zone in the prompt that changes between parts. */
const RESERVED_BYTES = 100;
/** Some servers return a whole file as one segment, so lines are cut, at a space where there is one. */
const LINE_PATTERN = /\S.{0,299}(?=\s|$)|\S.{0,299}/gsu;

@Injectable()
export class MeetingSummarizer {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly accountService: AccountService,
    private readonly aiGateway: AiGateway,
  ) {}

  /**
   * Summarizes the parts that fit the model's context, then their summaries, until one is left.
   * The caller has reserved the AI request.
   */
  async summarizeTranscript(
    userId: string,
    lines: string[],
    signal: AbortSignal,
  ): Promise<MeetingSummary> {
    const results = await this.summarizeParts(userId, lines, signal);
    // Action items come from the transcript itself, because a summary omits details.
    const actionItems = [...new Set(results.flatMap(result => result.actionItems))];
    const [firstResult] = results;
    if (firstResult && results.length === 1) {
      return { ...firstResult, actionItems };
    }
    const summaries = results.map(result => result.summary);
    if (getJsonByteCount(summaries) >= getJsonByteCount(lines)) {
      throw new ApiError('ai_unavailable', 'The summaries are not shorter than their input');
    }
    return { ...(await this.summarizeTranscript(userId, summaries, signal)), actionItems };
  }

  private async summarizeParts(
    userId: string,
    lines: string[],
    signal: AbortSignal,
  ): Promise<MeetingSummary[]> {
    const user = await this.accountService.getUser(userId);
    const maxBytes = getMaxInputBytes(meetingSummaryUseCase, user, this.config.AI_CONTEXT_TOKENS);
    const results: MeetingSummary[] = [];
    for (const partLines of splitIntoParts(lines, maxBytes - RESERVED_BYTES)) {
      results.push(
        await this.aiGateway.generatePrepaidResult({
          userId,
          categories: ['audio'],
          useCase: meetingSummaryUseCase,
          input: { lines: partLines },
          signal,
        }),
      );
    }
    return results;
  }
}

function splitIntoParts(lines: string[], maxPartBytes: number): string[][] {
  const parts: string[][] = [];
  let partBytes = Infinity;
  for (const line of lines.flatMap(text => text.match(LINE_PATTERN) ?? [])) {
    const lineBytes = getJsonByteCount(line) + ','.length;
    if (partBytes + lineBytes > maxPartBytes) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1)?.push(line);
    partBytes += lineBytes;
  }
  return parts;
}
