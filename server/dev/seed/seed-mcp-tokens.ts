import type { DemoWorkspace } from './demo-workspace.js';

export async function seedMcpTokens({ owner }: DemoWorkspace): Promise<void> {
  await owner.sendRequest('POST', '/mcp/tokens', {
    label: owner.translateText(['Studio laptop', 'Ноутбук в студии', 'Portátil del estudio']),
  });
}
