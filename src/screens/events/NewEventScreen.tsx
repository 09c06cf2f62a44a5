// SCAFFOLD
import type { ReactNode } from 'react';
export function NewEventScreen(): ReactNode {
  return null;
}
