export const MCP_CLIENTS = ['claudeCode', 'cursor', 'vsCode', 'other'] as const;

export type McpClient = (typeof MCP_CLIENTS)[number];

const VS_CODE_INPUT_ID = 'daykeel_token';

const formatJson = (value: object): string => JSON.stringify(value, null, 2);

export function buildClientConfiguration(
  client: McpClient,
  { url, token }: { url: string; token: string },
): string {
  switch (client) {
    case 'claudeCode':
      return `claude mcp add --transport http daykeel ${url} --header "Authorization: Bearer ${token}"`;
    case 'cursor':
      return formatJson({
        mcpServers: { daykeel: { url, headers: { Authorization: `Bearer ${token}` } } },
      });
    case 'vsCode':
      // .vscode/mcp.json is often committed, so it prompts for the token instead of containing it.
      return formatJson({
        servers: {
          daykeel: {
            type: 'http',
            url,
            headers: { Authorization: `Bearer \${input:${VS_CODE_INPUT_ID}}` },
          },
        },
        inputs: [
          {
            id: VS_CODE_INPUT_ID,
            type: 'promptString',
            description: 'Daykeel token',
            password: true,
          },
        ],
      });
    case 'other':
      return `${url}\nAuthorization: Bearer ${token}`;
  }
}
