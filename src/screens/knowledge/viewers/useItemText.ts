import { useEffect, useEffectEvent, useState } from 'react';
import type { KnowledgeItem, Schemas } from '../../../api/types';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { isLocationBefore, type ItemLocation } from '../../../domain/itemLocation';
import { type AsyncAction, useAsyncAction } from '../../../hooks/useAsyncAction';

export type ItemSection = Schemas['ItemSection'];

export interface ItemText {
  sections: ItemSection[];
  /** The server has sections that are not loaded yet. */
  hasMore: boolean;
  /** Loads the next sections. */
  loading: AsyncAction<[]>;
}

/** Loads an item's extracted text up to `location`, once it is indexed and again after a reconnect. */
export function useItemText(item: KnowledgeItem, location: ItemLocation): ItemText {
  const { api } = useWorkspace();
  const isOnline = useSelector(state => state.connection === 'online');
  const [text, setText] = useState({ sections: [] as ItemSection[], hasMore: true });
  const hasText = item.indexStatus === 'ready' && item.indexReason === null;

  const loading = useAsyncAction(async abortSignal => {
    let { sections, hasMore } = text;
    do {
      const params = { path: { id: item.id }, query: { cursor: sections.length } };
      const { items, nextCursor } = await api.sendRequest(
        (client, signal) => client.GET('/knowledge-items/{id}/text', { params, signal }),
        { signal: abortSignal },
      );
      sections = [...sections, ...items];
      hasMore = nextCursor !== null;
    } while (hasMore && sections.every(section => isLocationBefore(section, location)));
    setText({ sections, hasMore });
  });

  const loadFirstSections = useEffectEvent(() => text.sections.length === 0 && loading.run());
  useEffect(() => {
    if (hasText) {
      loadFirstSections();
    }
  }, [hasText, isOnline]);

  return { sections: text.sections, hasMore: hasText && text.hasMore, loading };
}
