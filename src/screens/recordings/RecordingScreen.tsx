// SCAFFOLD
import type { ReactNode } from 'react';
export function RecordingScreen(): ReactNode {
  return null;
}
