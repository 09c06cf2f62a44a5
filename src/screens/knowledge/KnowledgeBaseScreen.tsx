// SCAFFOLD
import type { ReactNode } from 'react';
export function KnowledgeBaseScreen(): ReactNode {
  return null;
}
