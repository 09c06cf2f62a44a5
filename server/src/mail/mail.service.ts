import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Transaction } from '../database/transaction.js';
import { Job, OnJob } from '../jobs/job.js';

/** Plain text only, so that users' text can never become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: string }[];
  /** Becomes the Message-ID, by which mail systems drop the copy that a repeated job sends. */
  idempotencyKey?: string;
}

const SMTP_TIMEOUT_MS = 10_000;
const sendMailJob = new Job<MailMessage>('send_mail', 12);

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: Transporter;
  private readonly messageIdDomain: string;

  constructor(@Inject(CONFIG) config: Config) {
    // Nodemailer ignores an options object beside a URL, and reads the options from its query instead.
    const smtpUrl = new URL(config.SMTP_URL);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      smtpUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    this.transport = createTransport(smtpUrl.href, { from: config.MAIL_FROM });
    this.messageIdDomain = new URL(config.PUBLIC_URL).hostname;
  }

  @OnJob(sendMailJob)
  async sendMail({ idempotencyKey, ...message }: MailMessage): Promise<void> {
    const messageId = idempotencyKey && `<${idempotencyKey}@${this.messageIdDomain}>`;
    try {
      await this.transport.sendMail({ ...message, messageId });
    } catch (error) {
      this.logger.warn(`SMTP delivery failed with code ${(error as NodeJS.ErrnoException).code}`);
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
    }
  }

  /** Sends `message` from the worker after `transaction` commits, with retries. */
  enqueueMail(transaction: Transaction, message: MailMessage): Promise<void> {
    return sendMailJob.enqueue(transaction, { ...message, idempotencyKey: randomUUID() });
  }
}
