// SCAFFOLD
import type { ReactNode } from 'react';
export function AgentEditorScreen(): ReactNode {
  return null;
}
