import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import type { INestApplicationContext } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { NewUser } from '../../src/account/account.repository.js';
import type { Session } from '../../src/auth/auth.dto.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { getZonedDate } from '../../src/common/zoned-time.js';

export const DEMO_EMAIL = 'demo@daykeel.test';
export const COLLABORATOR_EMAIL = 'studio@daykeel.test';

/** The same text in English, Russian and Spanish. */
export type SeedText = [en: string, ru: string, es: string];

interface SeedTarget {
  app: INestApplicationContext;
  url: string;
}

/** Writes sample data through the public API, as one user. */
export class SeedClient {
  private constructor(
    readonly target: SeedTarget,
    readonly session: Session,
  ) {}

  static async signIn(
    target: SeedTarget,
    user: Partial<NewUser> & { email: string },
  ): Promise<SeedClient> {
    const tz = Intl.DateTimeFormat().resolvedOptions().timeZone;
    return new SeedClient(
      target,
      await target.app.get(SessionsService).createSession({ locale: 'en', tz, ...user }),
    );
  }

  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await this.fetchResponse(method, path, body);
    return JSON.parse((await response.text()) || 'null');
  }

  /** Throws unless the status is 2xx. */
  async fetchResponse(method: string, path: string, body?: object): Promise<Response> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.target.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.session.token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      const text = await response.text();
      throw new Error(`${method} ${path} failed with status ${response.status}: ${text}`);
    }
    return response;
  }

  /** Creates a record under a collection such as `/tasks` and returns its id. */
  async createRecord(collectionPath: string, fields: object): Promise<string> {
    const id = randomUUID();
    await this.sendRequest('PATCH', `${collectionPath}/${id}`, fields);
    return id;
  }

  translateText([en, ru, es]: SeedText): string {
    return { en, ru, es }[this.session.user.locale];
  }

  /** The user's calendar date `dayOffset` days from today. */
  getDate(dayOffset: number): string {
    return getZonedDate(addDays(TZDate.tz(this.session.user.tz), dayOffset), this.session.user.tz);
  }

  /** The instant of the user's wall-clock `time` (HH:mm), `dayOffset` days from today. */
  getInstant(dayOffset: number, time: string): string {
    const [hours, minutes] = time.split(':').map(Number);
    const day = addDays(TZDate.tz(this.session.user.tz), dayOffset);
    return new Date(set(day, { hours, minutes, seconds: 0, milliseconds: 0 })).toISOString();
  }
}
