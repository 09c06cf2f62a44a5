import type { ReactNode } from 'react';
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

/** Chooses the items that are linked to `item`. Those of its own base come first. */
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
  return (
    <SelectionSheet
      title={t('knowledge.linkItems')}
      emptyMessage={t('knowledge.noOtherItems')}
      options={candidates.map(candidate => ({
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
