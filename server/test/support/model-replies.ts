import { vi } from 'vitest';

/** Runs `action` while the model has the first request, and then answers with output that needs a retry. */
export function scriptInvalidReplyAfter(server, action) {
  const waitUntil = vi
    .waitUntil(() => server.fakes.ai.chatRequests.length > 0, { timeout: 20_000 })
    .then(action);
  server.fakes.ai.scriptedChatReplies.push({ waitUntil, content: 'Not JSON' });
}

/** Holds back the reply that follows those in `scriptedReplies`. */
export function holdReply(scriptedReplies) {
  let releaseReply;
  scriptedReplies.push({ waitUntil: new Promise(resolve => (releaseReply = resolve)) });
  const waitForRequest = () =>
    vi.waitUntil(() => scriptedReplies.length === 0, { timeout: 20_000 });
  return { waitForRequest, releaseReply };
}
