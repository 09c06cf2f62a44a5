import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { createGoogleAccount, GoogleTestUser } from '../support/google-test-user.js';
import { PENDING_PROMISE, waitUntil } from '../support/server-processes.js';
import { useTestServer } from '../support/test-server.js';

async function runWithFakeTimeouts(work) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  // Fake timers do not cover `AbortSignal.timeout`, so it is rebuilt on `setTimeout`.
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(timeoutMs => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(new DOMException('Timed out', 'TimeoutError')), timeoutMs);
    return controller.signal;
  });
  try {
    await work();
  } finally {
    timeoutSpy.mockRestore();
    vi.useRealTimers();
  }
}

const createStallingHook = () => vi.fn().mockReturnValueOnce(PENDING_PROMISE);

// Each of these makes a fake leave its next request unanswered.
function stallSmtp(server) {
  const email = `${randomUUID()}@example.test`;
  const hook = createStallingHook();
  server.fakes.smtp.beforeGreeting = hook;
  return {
    sendRequest: () => server.http.post('/auth/code').send({ email }),
    isStalled: () => hook.mock.calls.length > 0,
  };
}

async function stallGoogleSignIn(server) {
  const idToken = await server.fakes.google.issueIdToken(createGoogleAccount(server));
  const hook = createStallingHook();
  server.fakes.google.beforeOAuthHandling = hook;
  return {
    sendRequest: () => server.http.post('/auth/google').send({ idToken }),
    isStalled: () => hook.mock.calls.length > 0,
  };
}

async function stallGoogleCalendar(server, user) {
  const googleUser = new GoogleTestUser(server, user);
  await googleUser.connectCalendar();
  const hook = createStallingHook();
  googleUser.google.scriptedReplies.push({ method: 'GET', beforeHandling: hook });
  return {
    sendRequest: () => user.http.post('/google/pull'),
    isStalled: () => hook.mock.calls.length > 0,
  };
}

function stallChatModel({ fakes }, user) {
  fakes.ai.scriptedChatReplies.push({ waitUntil: PENDING_PROMISE });
  return {
    sendRequest: () => user.http.post('/ai/project-plan').send({ goal: 'Run a workshop' }),
    isStalled: () => fakes.ai.chatRequests.length > 0,
  };
}

function stallTranscriptionModel({ fakes }, user) {
  fakes.ai.scriptedTranscriptionReplies.push({ waitUntil: PENDING_PROMISE });
  return {
    sendRequest: () => user.http.post('/ai/transcription').attach('file', buildWav(3), 'audio.wav'),
    isStalled: () => fakes.ai.transcriptionRequests.length > 0,
  };
}

describe('a service that does not respond', () => {
  const server = useTestServer({ LOG_LEVEL: 'silent' });

  describe.each([
    ['SMTP', stallSmtp, 10_000, 'mail_unavailable'],
    ['Google sign-in', stallGoogleSignIn, 5000, 'google_unavailable'],
    ['Google Calendar', stallGoogleCalendar, 6000, 'google_unavailable'],
    ['the chat model', stallChatModel, 120_000, 'ai_unavailable'],
    ['the transcription model', stallTranscriptionModel, 120_000, 'ai_unavailable'],
  ])('%s', (_name, stallService, timeoutMs, expectedCode) => {
    let concurrentTask, timeoutResponse, usageAfterTimeout, retryResponse;
    beforeAll(async () => {
      const user = await server.createUser({ aiConsentCategories: ['tasks', 'audio'] });
      const { sendRequest, isStalled } = await stallService(server, user);
      let pendingResponse;
      await runWithFakeTimeouts(async () => {
        pendingResponse = Promise.resolve(sendRequest());
        await waitUntil(isStalled);
        concurrentTask = await user.createRecord('/tasks', { title: 'Order paper' });
        vi.advanceTimersByTime(timeoutMs);
      });
      timeoutResponse = await pendingResponse;
      usageAfterTimeout = await user.getUsage();
      retryResponse = await sendRequest();
    });

    it('does not block a concurrent write', () => {
      expect(concurrentTask).toMatchObject({ title: 'Order paper' });
    });

    it(`returns ${expectedCode} after ${timeoutMs} ms`, () => {
      expect(timeoutResponse.body.code).toBe(expectedCode);
    });

    it('charges nothing', () => {
      expect(usageAfterTimeout).toMatchObject({ aiRequests: 0, transcriptionMinutes: 0 });
    });

    it('accepts an immediate retry', () => {
      expect(retryResponse.ok).toBe(true);
    });
  });
});
