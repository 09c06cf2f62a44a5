// SCAFFOLD
import type { ReactNode } from 'react';
export function FakeVideoView(): ReactNode {
  return null;
}
