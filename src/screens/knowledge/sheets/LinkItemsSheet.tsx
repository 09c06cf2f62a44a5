import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../../api/types';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { setItemsLinked } from '../../../store/knowledge/knowledgeActions';
import {
  selectBaseItems,
  selectBases,
  selectItemTitle,
  selectLinkedItems,
} from '../../../store/knowledge/knowledgeSelectors';
import { TILES_BY_ITEM_TYPE } from '../itemTiles';
import { SelectionSheet } from './SelectionSheet';

/** Chooses the items that are linked to `item`. Linked items come first, then those of its own base. */
export function LinkItemsSheet({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const linkedItems = useSelector(state => selectLinkedItems(state, item.id));
  const otherBases = useSelector(state =>
    selectBases(state).filter(({ id }) => id !== item.baseId),
  );
  const candidates = useSelector(state =>
    [item.baseId, ...otherBases.map(base => base.id)]
      .flatMap(baseId => selectBaseItems(state, baseId))
      .filter(({ id }) => id !== item.id),
  );
  // The order is fixed when the sheet opens, so that a row does not move when it is toggled.
  const [initiallyLinkedIds] = useState(() => new Set(linkedItems.map(({ id }) => id)));
  const orderedCandidates = [
    ...candidates.filter(({ id }) => initiallyLinkedIds.has(id)),
    ...candidates.filter(({ id }) => !initiallyLinkedIds.has(id)),
  ];
  return (
    <SelectionSheet
      title={t('knowledge.linkItems')}
      emptyMessage={t('knowledge.noOtherItems')}
      options={orderedCandidates.map(candidate => ({
        id: candidate.id,
        icon: TILES_BY_ITEM_TYPE[candidate.type].icon,
        label: selectItemTitle(store.getState(), candidate),
        description: otherBases.find(base => base.id === candidate.baseId)?.name,
        isSelected: linkedItems.includes(candidate),
        onChange: isLinked => setItemsLinked(store, item.id, candidate.id, isLinked),
      }))}
    />
  );
}
