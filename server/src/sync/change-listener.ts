import { EventEmitter } from 'node:events';
import {
  Inject,
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { CONFIG, type Config } from '../config/config.js';
import { CHANGE_CHANNEL } from '../database/write-change-log.js';

const RECONNECT_DELAY_MS = 1000;

interface ChangeSubscription {
  /** Resolves to true on a change, and to false on timeout, disconnect or shutdown. */
  hasChanged: Promise<boolean>;
  unsubscribe: () => void;
}

/** Ends long polls. All polls of a process share one LISTEN connection and hold no pooled one. */
@Injectable()
export class ChangeListener implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ChangeListener.name);
  /** Event names are user ids. */
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isShuttingDown = false;

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  onModuleInit(): Promise<void> {
    return this.startListening();
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    clearTimeout(this.reconnectTimer);
    this.settleAllSubscriptions(false);
    await this.client?.end();
  }

  subscribe(userId: string, timeoutMs: number, signal: AbortSignal): ChangeSubscription {
    let unsubscribe = (): void => undefined;
    const hasChanged = new Promise<boolean>(resolve => {
      const timer = setTimeout(
        resolve,
        this.isShuttingDown || signal.aborted ? 0 : timeoutMs,
        false,
      );
      const handleAbort = (): void => resolve(false);
      signal.addEventListener('abort', handleAbort);
      this.emitter.on(userId, resolve);
      unsubscribe = () => {
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
        this.emitter.off(userId, resolve);
      };
    });
    return { hasChanged, unsubscribe };
  }

  private async startListening(): Promise<void> {
    const client = new pg.Client({ connectionString: this.config.DATABASE_URL, keepAlive: true });
    this.client = client;
    client.on('notification', ({ payload: userId = '' }) => this.emitter.emit(userId, true));
    client.on('error', error => this.logger.warn(`LISTEN connection lost: ${error.message}`));
    client.once('end', () => {
      if (!this.isShuttingDown) {
        this.reconnectTimer = setTimeout(() => this.startListening(), RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      // Notifications sent while disconnected are lost, so every waiting poll reads again.
      this.settleAllSubscriptions(true);
    } catch (error) {
      this.logger.warn(`LISTEN connection failed: ${String(error)}`);
      await client.end();
    }
  }

  private settleAllSubscriptions(hasChanged: boolean): void {
    this.emitter.eventNames().forEach(userId => this.emitter.emit(userId, hasChanged));
  }
}
