import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Express, type Request, type Response } from 'express';
import { listenOnLoopback } from '../loopback.js';
import { buildChatReply } from './build-chat-reply.js';
import type { ChatRequest } from './fake-prompt.js';

export interface ScriptedChatReply {
  /** An object is sent as JSON. The default is the fake model's own reply. */
  content?: string | object;
  finishReason?: string;
  /** An HTTP error status to answer with. */
  status?: number;
  /** The reply is held back until this settles. */
  waitUntil?: Promise<unknown>;
}

/** Speaks the OpenAI protocol on loopback. It answers with rules, not with a model. */
export class FakeAiServer {
  readonly chatRequests: ChatRequest[] = [];
  /** Consumed in order, one per chat request. */
  readonly scriptedChatReplies: ScriptedChatReply[] = [];

  private readonly httpServer = createServer(this.createApp());

  /** Returns the settings that point the server at this fake. */
  async start(): Promise<NodeJS.ProcessEnv> {
    return {
      AI_BASE_URL: `http://127.0.0.1:${await listenOnLoopback(this.httpServer)}/v1`,
      AI_MODEL: 'fake-chat',
    };
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  resetState(): void {
    this.chatRequests.length = 0;
    this.scriptedChatReplies.length = 0;
  }

  private createApp(): Express {
    const app = express();
    app.post('/v1/chat/completions', express.json({ limit: '10mb' }), (request, response) =>
      this.answerChat(request, response),
    );
    return app;
  }

  private async answerChat(request: Request, response: Response): Promise<void> {
    this.chatRequests.push(request.body);
    const reply = this.scriptedChatReplies.shift() ?? {};
    await reply.waitUntil;
    if (reply.status) {
      response.status(reply.status).json({ error: { message: 'Scripted failure' } });
      return;
    }
    const content = reply.content ?? buildChatReply(request.body);
    const message = {
      role: 'assistant',
      content: typeof content === 'string' ? content : JSON.stringify(content),
    };
    response.json({
      choices: [{ index: 0, message, finish_reason: reply.finishReason ?? 'stop' }],
    });
  }
}
