// SCAFFOLD
import type { ReactNode } from 'react';
export function NativeVideoView(): ReactNode {
  return null;
}
