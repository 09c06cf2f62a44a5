import { fromJsonSchema } from '@modelcontextprotocol/client';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ProjectsService } from '../../src/projects/projects.service.js';
import { callTool, connectClient, createMcpToken, getToolError } from '../support/mcp-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe.each(['2025-11-25', '2026-07-28'])('revision %s', revision => {
  let user;
  let credentials;
  let client;
  let tools;
  beforeEach(async () => {
    user = await server.createUser({ tz: 'Asia/Tokyo' });
    credentials = await createMcpToken(user);
    client = await connectClient(credentials, revision);
    ({ tools } = await client.listTools());
  });
  const findTool = name => tools.find(tool => tool.name === name);

  it('is negotiated', () => {
    expect(client.getNegotiatedProtocolVersion()).toBe(revision);
  });

  it('answers a call of every tool with the same JSON as text and as structured content', async () => {
    const task = await user.createRecord('/tasks');
    const inputsByToolName = {
      list_tasks: {},
      create_task: { title: 'Call the venue' },
      update_task: { id: task.id, priority: 3 },
      list_notes: {},
      create_note: { title: 'Ideas' },
      search_knowledge: { query: 'venue' },
      list_events: {},
      list_projects: {},
    };

    expect(tools.map(tool => tool.name)).toEqual(Object.keys(inputsByToolName));
    for (const [name, input] of Object.entries(inputsByToolName)) {
      const result = await client.callTool({ name, arguments: input });
      expect(JSON.parse(result.content[0].text)).toEqual(result.structuredContent);
    }
  });

  it('lists object schemas without $schema or a top-level union', () => {
    for (const schema of tools.flatMap(tool => [tool.inputSchema, tool.outputSchema])) {
      expect(schema.type).toBe('object');
      expect(['type', 'properties', 'required', 'additionalProperties']).toEqual(
        expect.arrayContaining(Object.keys(schema)),
      );
    }
  });

  it.each([
    ['list_tasks', { readOnlyHint: true, destructiveHint: false, idempotentHint: true }],
    ['create_task', { readOnlyHint: false, destructiveHint: false, idempotentHint: false }],
    ['update_task', { readOnlyHint: false, destructiveHint: true, idempotentHint: true }],
  ])('sets all four annotations of %s', (name, expectedHints) => {
    expect(findTool(name).annotations).toEqual({ ...expectedHints, openWorldHint: false });
  });

  it('lists a minimal and a fully populated task in conformance with outputSchema', async () => {
    const project = await user.createRecord('/projects');
    await user.createRecord('/tasks', { status: 'done' });
    await user.createRecord('/tasks', {
      projectId: project.id,
      title: 'Send the invoice',
      notes: 'With the new address',
      status: 'done',
      priority: 3,
      dueDate: '2027-01-31',
      dueTime: '09:30',
      repeatRule: 'monthly:31',
      estimateMin: 15,
      reminderMin: 10,
    });

    const output = await callTool(client, 'list_tasks', { status: 'done' });

    const validator = fromJsonSchema(findTool('list_tasks').outputSchema)['~standard'];
    expect(output.items).toHaveLength(2);
    expect(await validator.validate(output)).toEqual({ value: output });
  });

  it("states the user's date and time zone in the instructions", async () => {
    vi.setSystemTime('2027-01-10T20:30:00Z');

    const newClient = await connectClient(credentials, revision);

    expect(newClient.getInstructions()).toContain('Asia/Tokyo, where the date was 2027-01-11');
  });

  it("states the user's time in a result", async () => {
    vi.setSystemTime('2027-01-10T20:30:00Z');

    expect(await callTool(client, 'list_projects')).toMatchObject({
      now: '2027-01-11T05:30:00+09:00',
      tz: 'Asia/Tokyo',
    });
  });

  it('hides the message of an internal error', async () => {
    vi.spyOn(server.app.get(ProjectsService), 'listProjects').mockRejectedValue(
      new Error('relation "projects" does not exist'),
    );

    expect(await getToolError(client, 'list_projects')).toBe(
      'internal_error: The server failed to process the call. Try again later.',
    );
  });

  it('reports an unknown tool as a protocol error', async () => {
    await expect(client.callTool({ name: 'delete_task' })).rejects.toMatchObject({ code: -32602 });
  });

  it('fails the next call of a connected client after revocation', async () => {
    await user.deleteRecord('/mcp/tokens', credentials.id);

    await expect(callTool(client, 'list_tasks')).rejects.toThrow(/401/);
  });
});

it('refuses a subscription instead of holding a stream open', async () => {
  const client = await connectClient(await createMcpToken(await server.createUser()));

  await expect(client.listen({ toolsListChanged: true })).rejects.toThrow(/Subscription limit/);
});
