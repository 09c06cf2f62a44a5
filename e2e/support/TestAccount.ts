import { randomUUID } from 'node:crypto';

const DAY_MS = 86_400_000;
const LOCAL_HOUR = 9;

/** A zone in which it is now between 09:00 and 10:00, so that no test runs across midnight. */
export function getMorningTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function fetchJson(url, method, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} failed with status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Calls a route of the control server in server/dev/e2e-server.ts. */
export function sendControlRequest(path, body) {
  return fetchJson(process.env.E2E_CONTROL_URL + path, 'POST', body);
}

export function createTestEmail() {
  return `alex.${randomUUID().slice(0, 6)}@example.test`;
}

export async function fetchSignInCode(email) {
  return (await fetchJson(`${process.env.E2E_API_URL}/dev/status?email=${email}`, 'GET'))
    .latestCode;
}

/** A user on the real server, for arranging and checking data through the API. */
export class TestAccount {
  static async create({ email = createTestEmail(), locale, tz, hasDemoData = false, ...settings }) {
    const account = new TestAccount(
      await sendControlRequest('/accounts', { email, locale, tz, hasDemoData }),
    );
    account.session.user = await account.sendRequest('PATCH', '/account', settings);
    return account;
  }

  constructor(session) {
    this.session = { ...session, serverUrl: process.env.E2E_API_URL };
    this.id = session.user.id;
    this.email = session.user.email;
  }

  sendRequest(method, path, body) {
    return fetchJson(this.session.serverUrl + path, method, body, {
      Authorization: `Bearer ${this.session.token}`,
    });
  }

  createRecord(collectionPath, fields) {
    return this.sendRequest('PATCH', `${collectionPath}/${randomUUID()}`, fields);
  }

  async listRecords(collectionPath) {
    return (await this.sendRequest('GET', collectionPath)).items;
  }

  addUsage(metric, amount) {
    return sendControlRequest('/usage', { userId: this.id, metric, amount });
  }

  /** The user's calendar date (YYYY-MM-DD) `dayOffset` days from today. */
  getDate(dayOffset) {
    return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('en-CA', {
      timeZone: this.session.user.tz,
    });
  }
}
