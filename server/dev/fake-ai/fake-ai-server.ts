import { once } from 'node:events';
import { createServer } from 'node:http';
import express, { type Express, type Request, type Response } from 'express';
import multer from 'multer';
import { readDurationSec } from '../../src/ai/read-duration.js';
import { listenOnLoopback } from '../loopback.js';
import { buildChatReply } from './build-chat-reply.js';
import { buildEmbedding } from './build-embedding.js';
import { buildSampleSegments, type FakeTranscriptSegment } from './build-sample-segments.js';
import type { ChatRequest } from './fake-prompt.js';

interface ScriptedReply {
  /** An HTTP error status to answer with. */
  status?: number;
  /** The reply is held back until this settles. */
  waitUntil?: Promise<unknown>;
}

interface ScriptedChatReply extends ScriptedReply {
  /** An object is sent as JSON. The default is the fake model's own reply. */
  content?: string | object;
  finishReason?: string;
}

interface ScriptedTranscriptionReply extends ScriptedReply {
  /** The default is the duration of the uploaded file. */
  duration?: number;
  /** The default is a sample transcript in the requested language. */
  segments?: FakeTranscriptSegment[];
}

interface EmbeddingRequest {
  model: string;
  input: string[];
  encoding_format: string;
}

interface TranscriptionRequest {
  model: string;
  language?: string;
  response_format: string;
  fileName: string;
}

const FALLBACK_DURATION_SEC = 6;

/** Speaks the OpenAI protocol on loopback. It answers with rules, not with a model. */
export class FakeAiServer {
  readonly chatRequests: ChatRequest[] = [];
  readonly embeddingRequests: EmbeddingRequest[] = [];
  readonly transcriptionRequests: TranscriptionRequest[] = [];
  /** Scripted replies are consumed in order, one per request. */
  readonly scriptedChatReplies: ScriptedChatReply[] = [];
  readonly scriptedEmbeddingReplies: ScriptedReply[] = [];
  readonly scriptedTranscriptionReplies: ScriptedTranscriptionReply[] = [];
  /** A test replaces this to script which texts are similar. */
  embedText: (text: string) => number[] = buildEmbedding;

  private readonly httpServer = createServer(this.createApp());

  /** Returns the settings that point the server at this fake. */
  async start(): Promise<NodeJS.ProcessEnv> {
    return {
      AI_BASE_URL: `http://127.0.0.1:${await listenOnLoopback(this.httpServer)}/v1`,
      AI_MODEL: 'fake-chat',
      EMBEDDING_MODEL: 'fake-embedding',
      TRANSCRIPTION_MODEL: 'fake-transcription',
    };
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await once(this.httpServer.close(), 'close');
  }

  resetState(): void {
    this.chatRequests.length = 0;
    this.embeddingRequests.length = 0;
    this.transcriptionRequests.length = 0;
    this.scriptedChatReplies.length = 0;
    this.scriptedEmbeddingReplies.length = 0;
    this.scriptedTranscriptionReplies.length = 0;
    this.embedText = buildEmbedding;
  }

  private createApp(): Express {
    const app = express().use(express.json({ limit: '10mb' }));
    app.post('/v1/chat/completions', (request, response) => this.answerChat(request, response));
    app.post('/v1/embeddings', (request, response) => this.answerEmbeddings(request, response));
    app.post('/v1/audio/transcriptions', multer().single('file'), (request, response) =>
      this.answerTranscription(request, response),
    );
    return app;
  }

  private answerChat(request: Request, response: Response): Promise<void> {
    this.chatRequests.push(request.body);
    const reply = this.scriptedChatReplies.shift() ?? {};
    return sendReply(response, reply, () => {
      const content = reply.content ?? buildChatReply(request.body);
      const message = {
        role: 'assistant',
        content: typeof content === 'string' ? content : JSON.stringify(content),
      };
      return { choices: [{ index: 0, message, finish_reason: reply.finishReason ?? 'stop' }] };
    });
  }

  private answerEmbeddings(request: Request, response: Response): Promise<void> {
    const body: EmbeddingRequest = request.body;
    this.embeddingRequests.push(body);
    return sendReply(response, this.scriptedEmbeddingReplies.shift() ?? {}, () => ({
      data: body.input.map((text, index) => ({ index, embedding: this.embedText(text) })),
    }));
  }

  private async answerTranscription({ body, file }: Request, response: Response): Promise<void> {
    if (!file) {
      response.status(400).json({ error: { message: 'Multipart field file is required' } });
      return;
    }
    this.transcriptionRequests.push({ ...body, fileName: file.originalname });
    const reply = this.scriptedTranscriptionReplies.shift() ?? {};
    const duration =
      reply.duration ?? (await readDurationSec(new Blob([file.buffer]))) ?? FALLBACK_DURATION_SEC;
    const segments = reply.segments ?? buildSampleSegments(duration, body.language);
    await sendReply(response, reply, () => ({
      text: segments.map(segment => segment.text).join(' '),
      duration,
      segments: segments.map((segment, id) => ({ id, ...segment })),
    }));
  }
}

async function sendReply(
  response: Response,
  reply: ScriptedReply,
  buildBody: () => object,
): Promise<void> {
  await reply.waitUntil;
  if (reply.status) {
    response.status(reply.status).json({ error: { message: 'Scripted failure' } });
  } else {
    response.json(buildBody());
  }
}
