// SCAFFOLD
import type { ReactNode } from 'react';
export function RecorderScreen(): ReactNode {
  return null;
}
