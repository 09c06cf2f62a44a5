import { useRef } from 'react';

/**
 * Taps made while the JavaScript thread is busy arrive in one batch, with no render in between that
 * could disable or unmount the control. The returned handler calls `onPress` once per batch.
 */
export function usePressHandler(onPress: (() => void) | undefined): () => void {
  const isBatchHandled = useRef(false);
  return () => {
    if (isBatchHandled.current) {
      return;
    }
    isBatchHandled.current = true;
    Promise.resolve().then(() => {
      isBatchHandled.current = false;
    });
    onPress?.();
  };
}
