import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { AiConsentService } from './ai-consent.service.js';
import { AiGateway } from './ai.gateway.js';
import { ChatAdapter } from './chat.adapter.js';
import { EmbeddingAdapter } from './embedding.adapter.js';
import { TranscriptionAdapter } from './transcription.adapter.js';

// The adapters are not exported, so no other module can bypass the gateway's checks.
@Module({
  imports: [AccountModule, UsageModule],
  providers: [AiGateway, AiConsentService, ChatAdapter, EmbeddingAdapter, TranscriptionAdapter],
  exports: [AiGateway, AiConsentService],
})
export class AiModule {}
