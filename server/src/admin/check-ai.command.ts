import { randomUUID } from 'node:crypto';
import { existsSync, openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { INestApplicationContext } from '@nestjs/common';
import { z } from 'zod';
import { AccountDeletionService } from '../account-deletion/account-deletion.service.js';
import { AccountService } from '../account/account.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { ApiError } from '../common/api-error.js';
import { type Locale, localeSchema } from '../common/schemas.js';
import { CONFIG, ConfigError } from '../config/config.js';
import { Database } from '../database/database.js';
import { CONSENT_CATEGORIES } from '../domain/consent.js';
import { buildWrite } from '../records/record-write.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { type AdminCommand, parseOptions } from './admin-command.js';
import { AI_USE_CASES } from './ai-use-cases.js';

interface Check {
  name: string;
  isConfigured: boolean;
  getResult: () => Promise<unknown>;
}

type CheckStatus = 'ok' | 'failed' | 'skipped';

const SILENCE_PATH = fileURLToPath(new URL('../../assets/silence.wav', import.meta.url));
const MAX_RESULT_LENGTH = 200;

const optionsSchema = z.object({
  locale: localeSchema.default('en'),
  audio: z.string().refine(existsSync, 'must be the path of a file').default(SILENCE_PATH),
});

export const checkAiCommand: AdminCommand = {
  name: 'check-ai',
  usage: '[--locale en|ru|es] [--audio <file>]',
  async run(app, args) {
    const { locale, audio } = parseOptions(optionsSchema, args);
    const statuses: CheckStatus[] = [];
    const userId = await createTemporaryUser(app, locale);
    try {
      for (const check of buildChecks(app, userId, await openAsBlob(audio))) {
        statuses.push(await runCheck(check));
      }
    } finally {
      await app.get(AccountDeletionService).purgeAccount({ userId });
    }
    if (statuses.includes('failed') || !statuses.includes('ok')) {
      throw new ConfigError(
        'The check did not pass. Review the AI_*, EMBEDDING_* and TRANSCRIPTION_* settings.',
      );
    }
  },
};

/** The gateway serves only a consenting user, and the check must take the same path as a real request. */
function createTemporaryUser(app: INestApplicationContext, locale: Locale): Promise<string> {
  const accountService = app.get(AccountService);
  return app.get(Database).runTransaction(async transaction => {
    const email = `${randomUUID()}@check-ai.invalid`;
    const { id } = await accountService.signInUser(transaction, { email, locale, tz: 'UTC' });
    await accountService.updateUser(
      transaction,
      id,
      buildWrite(id, { aiConsentCategories: [...CONSENT_CATEGORIES] }),
    );
    return id;
  });
}

function buildChecks(app: INestApplicationContext, userId: string, audio: Blob): Check[] {
  const gateway = app.get(AiGateway);
  const capabilities = getCapabilities(app.get(CONFIG));
  const request = {
    userId,
    categories: [...CONSENT_CATEGORIES],
    signal: new AbortController().signal,
  };
  return [
    ...AI_USE_CASES.map(useCase => ({
      name: useCase.name,
      isConfigured: capabilities.ai,
      getResult: () => gateway.generateResult({ ...request, useCase, input: useCase.sampleInput }),
    })),
    {
      name: 'embedding',
      isConfigured: capabilities.embeddings,
      getResult: async () => {
        const [vector] = await gateway.embedTexts({
          ...request,
          texts: ['Book a venue for the workshop'],
        });
        return { dimensionCount: vector?.length };
      },
    },
    {
      name: 'transcription',
      isConfigured: capabilities.transcription,
      getResult: () =>
        gateway.transcribeAudio({ ...request, idempotencyKey: 'check-ai', files: [audio] }),
    },
  ];
}

async function runCheck(check: Check): Promise<CheckStatus> {
  const startTime = performance.now();
  const { status, detail } = await getOutcome(check);
  const latency = `${Math.round(performance.now() - startTime)} ms`;
  console.log(`${check.name.padEnd(18)}${status.padEnd(8)}${latency.padStart(9)}  ${detail}`);
  return status;
}

async function getOutcome({
  isConfigured,
  getResult,
}: Check): Promise<{ status: CheckStatus; detail: string }> {
  if (!isConfigured) {
    return { status: 'skipped', detail: 'Not configured' };
  }
  try {
    return { status: 'ok', detail: JSON.stringify(await getResult()).slice(0, MAX_RESULT_LENGTH) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: 'failed', detail: error.message };
    }
    throw error;
  }
}
