import { randomUUID } from 'node:crypto';
import { sendControlRequest } from './TestAccount';

/** An account of its own on the fake Google server. Google is authoritative for the default domain. */
export class TestGoogleAccount {
  /** Makes the preview's Google sign-in choose the new account. Call it before opening the app. */
  static async addToDevice(device, domain = 'daykeel.test') {
    const account = new TestGoogleAccount(`alex.${randomUUID().slice(0, 6)}@${domain}`);
    await device.page.addInitScript(
      email => localStorage.setItem('googleAccount', email),
      account.email,
    );
    return account;
  }

  constructor(email) {
    this.email = email;
  }

  /** Adds a one-hour event that starts at the next full hour. */
  insertEvent(summary) {
    const buildTime = hourOffset => {
      const time = new Date();
      time.setUTCHours(time.getUTCHours() + hourOffset, 0, 0, 0);
      return { dateTime: time.toISOString() };
    };
    const event = { summary, start: buildTime(1), end: buildTime(2) };
    return sendControlRequest('/google/insert-event', { email: this.email, event });
  }

  deleteEvent(eventId) {
    return sendControlRequest('/google/delete-event', { email: this.email, eventId });
  }

  listEvents() {
    return sendControlRequest('/google/list-events', { email: this.email });
  }

  revokeGrant() {
    return sendControlRequest('/google/revoke-grant', { email: this.email });
  }
}
