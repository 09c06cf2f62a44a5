// SCAFFOLD
import type { ReactNode } from 'react';
export function RecordingIndicator(): ReactNode {
  return null;
}
