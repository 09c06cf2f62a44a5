import { useState } from 'react';
import type { KnowledgeItem } from '../../../api/types';
import { type MediaSource, type MediaSourceMode, useMediaSource } from '../../media/useMediaSource';

/** The file of a PDF or video view. After `reportError` its status is `failed` until the next retry. */
export function useViewSource(
  item: KnowledgeItem,
  mode: MediaSourceMode,
): MediaSource & { reportError: () => void } {
  const source = useMediaSource(item.mediaId ?? '', mode);
  const [hasViewError, setHasViewError] = useState(false);
  return {
    status: hasViewError ? 'failed' : source.status,
    uri: hasViewError ? null : source.uri,
    retry() {
      setHasViewError(false);
      source.retry();
    },
    reportError: () => setHasViewError(true),
  };
}
