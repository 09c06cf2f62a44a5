import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback.js';

/** Accepts mail on loopback and keeps it in memory. */
export class FakeSmtpServer {
  readonly messages: Email[] = [];
  isRefusing = false;
  /** Keeps each message but answers with an error, so that the sender repeats it. */
  isFailingAfterDelivery = false;
  /** The greeting is held back until the returned promise resolves. */
  beforeGreeting?: () => unknown;
  onMessage?: (message: Email) => void;

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: async (_session, callback) => {
      await this.beforeGreeting?.();
      callback();
    },
    onMailFrom: (_address, _session, callback) =>
      callback(this.isRefusing ? new Error('Mail is refused') : null),
    onData: async (stream, _session, callback) => {
      const message = await PostalMime.parse(await buffer(stream));
      this.messages.push(message);
      this.onMessage?.(message);
      callback(this.isFailingAfterDelivery ? new Error('Delivery is unconfirmed') : null);
    },
  });

  /** Returns the settings that point the server at this fake. */
  async start(): Promise<NodeJS.ProcessEnv> {
    return { SMTP_URL: `smtp://127.0.0.1:${await listenOnLoopback(this.smtpServer.server)}` };
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  resetFaults(): void {
    this.isRefusing = false;
    this.isFailingAfterDelivery = false;
  }

  findMessages(email: string): Email[] {
    return this.messages.filter(message =>
      message.to?.some(recipient => recipient.address === email),
    );
  }

  /** The latest sign-in code sent to `email`, or to anyone. */
  findLatestCode(email?: string): string | undefined {
    const messages = email === undefined ? this.messages : this.findMessages(email);
    return messages.map(message => /^\d{6}\b/.exec(message.subject ?? '')?.[0]).findLast(Boolean);
  }
}
