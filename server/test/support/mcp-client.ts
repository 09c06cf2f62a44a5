import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';

const NEGOTIATION_MODES = { '2025-11-25': 'legacy', '2026-07-28': { pin: '2026-07-28' } };

/** The official client. Listing the tools makes it validate each result against the tool's outputSchema. */
export async function connectClient({ url, token }, revision = '2026-07-28') {
  const client = new Client(
    { name: 'test', version: '1.0.0' },
    { versionNegotiation: { mode: NEGOTIATION_MODES[revision] } },
  );
  const requestInit = { headers: { Authorization: `Bearer ${token}` } };
  await client.connect(new StreamableHTTPClientTransport(new URL(url), { requestInit }));
  await client.listTools();
  return client;
}

export async function createMcpToken(user, label = 'Laptop') {
  return (await user.http.post('/mcp/tokens').send({ label }).expect(201)).body;
}

/** Returns the structured content of a call that must succeed. */
export async function callTool(client, name, input = {}) {
  const result = await client.callTool({ name, arguments: input });
  if (result.isError) {
    throw new Error(`${name} failed: ${result.content[0].text}`);
  }
  return result.structuredContent;
}

/** Returns the message of a call that must end in a tool error. */
export async function getToolError(client, name, input = {}) {
  const result = await client.callTool({ name, arguments: input });
  if (!result.isError) {
    throw new Error(`Expected ${name} to fail, received ${result.content[0].text}`);
  }
  return result.content[0].text;
}

export async function listAllPages(client, name, input = {}) {
  const pages = [await callTool(client, name, input)];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await callTool(client, name, { ...input, cursor: pages.at(-1).nextCursor }));
  }
  return pages;
}

export async function listTitles(client, name, input) {
  const pages = await listAllPages(client, name, input);
  return pages.flatMap(page => page.items.map(item => item.title));
}
