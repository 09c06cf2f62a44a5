// SCAFFOLD
import type { ReactNode } from 'react';
export function KnowledgeItemScreen(): ReactNode {
  return null;
}
