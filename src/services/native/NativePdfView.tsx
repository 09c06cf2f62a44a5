// SCAFFOLD
import type { ReactNode } from 'react';
export function NativePdfView(): ReactNode {
  return null;
}
