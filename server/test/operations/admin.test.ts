import { afterEach, describe, expect, it, vi } from 'vitest';
import { AI_USE_CASES } from '../../src/admin/ai-use-cases.js';
import { runAdminCommand } from '../../src/admin/run-admin-command.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

afterEach(() => {
  vi.restoreAllMocks();
});

async function runCommand(commandLine, settings = {}) {
  const lines = [];
  vi.spyOn(console, 'log').mockImplementation(line => lines.push(line));
  const error = await runAdminCommand(
    { ...server.config, ...settings },
    commandLine.split(' '),
  ).catch(reason => reason);
  return { lines, errorMessage: error?.message };
}

it('creates a code that a user can redeem', async () => {
  const user = await server.createUser();

  const { lines } = await runCommand('create-subscription-code --tier pro --months 12');

  const response = await user.http.post('/account/subscription').send({ code: lines[0] });
  expect(response.body).toEqual({ tier: 'pro', monthCount: 12 });
});

it('sets a tier', async () => {
  const user = await server.createUser();

  await runCommand(`set-tier --email ${user.email.toUpperCase()} --tier max`);

  expect((await user.pullRecord('user', user.id)).tier).toBe('max');
});

it('deletes an account', async () => {
  const user = await server.createUser();

  await runCommand(`delete-account --email ${user.email}`);

  expect((await user.http.get('/account')).body.isAccountDeleted).toBe(true);
});

it.each([
  ['unknown', 'Usage:'],
  ['create-subscription-code --tier free --months 1', '--tier'],
  ['create-subscription-code --tier pro', '--months: must be an integer between 1 and 120'],
  ['create-subscription-code --tier pro --years 1', "Unknown option '--years'"],
  ['set-tier --email nobody@example.test --tier pro', 'no account has the address'],
])('explains the mistake in "%s"', async (commandLine, expectedMessage) => {
  expect((await runCommand(commandLine)).errorMessage).toContain(expectedMessage);
});

describe('check-ai', () => {
  const useCaseModules = import.meta.glob('../../src/**/*.use-case.ts', { eager: true });

  it.each(Object.keys(useCaseModules))('includes %s', path => {
    const exportedValues = Object.values(useCaseModules[path]);

    expect(AI_USE_CASES.filter(useCase => exportedValues.includes(useCase))).not.toEqual([]);
  });

  it('reports the latency of every use case, embedding and transcription', async () => {
    const { lines } = await runCommand('check-ai');

    expect(lines.map(line => /^(\w+) +ok +\d+ ms/.exec(line)?.[1] ?? line)).toEqual([
      ...AI_USE_CASES.map(useCase => useCase.name),
      'embedding',
      'transcription',
    ]);
  });

  it('fails with the status of a failing server', async () => {
    server.fakes.ai.scriptedEmbeddingReplies.push({ status: 404 });

    const { lines, errorMessage } = await runCommand('check-ai');

    expect(lines.at(-2)).toMatch(/^embedding +failed .* status 404$/);
    expect(errorMessage).toContain('did not pass');
  });

  it('skips what is not configured', async () => {
    const { lines, errorMessage } = await runCommand('check-ai', {
      TRANSCRIPTION_MODEL: undefined,
    });

    expect(lines.at(-1)).toMatch(/^transcription +skipped/);
    expect(errorMessage).toBeUndefined();
  });

  it('removes its temporary account', async () => {
    await runCommand('check-ai');

    expect(
      await server.database.query(`SELECT id FROM users WHERE email LIKE '%.invalid'`),
    ).toEqual([]);
  });
});
