import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['patch', '/projects/:id', 'title', 500],
  ['patch', '/tasks/:id', 'title', 500],
  ['patch', '/notes/:id', 'title', 500],
  ['patch', '/tasks/:id', 'notes', 20_000],
  ['patch', '/projects/:id', 'goal', 20_000],
  ['post', '/ai/project-plan', 'goal', 20_000],
  ['post', '/ai/capture', 'text', 20_000],
  ['patch', '/agents/:id', 'instructions', 20_000],
  ['post', '/search', 'query', 500],
])('%s %s refuses %s over %i characters and names the limit', async (method, path, name, limit) => {
  const user = await server.createUser();

  const response = await user.http[method](path.replace(':id', randomUUID())).send({
    [name]: 'a'.repeat(limit + 1),
  });

  expect(response.body).toMatchObject({
    status: 400,
    detail: expect.stringMatching(new RegExp(`${name}: .*${limit}`)),
  });
});
