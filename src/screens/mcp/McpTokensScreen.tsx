// SCAFFOLD
import type { ReactNode } from 'react';
export function McpTokensScreen(): ReactNode {
  return null;
}
