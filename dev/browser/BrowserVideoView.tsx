// SCAFFOLD
import type { ReactNode } from 'react';
export function BrowserVideoView(): ReactNode {
  return null;
}
