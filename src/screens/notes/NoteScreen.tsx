// SCAFFOLD
import type { ReactNode } from 'react';
export function NoteScreen(): ReactNode {
  return null;
}
