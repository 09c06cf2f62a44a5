import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnowledgeBase } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectBase, selectBaseItems } from '../../store/knowledge/knowledgeSelectors';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { BaseSummary } from './BaseSummary';
import { ItemRow } from './ItemRow';
import { useAddItemAction } from './useAddItemAction';
import { useBaseActions } from './useBaseActions';
import { useMoreAction } from './useMoreAction';

export function KnowledgeBaseScreen({ route }: ScreenProps<'KnowledgeBase'>): ReactNode {
  const base = useSelector(state => selectBase(state, route.params.baseId));
  return base ? <BaseContent base={base} /> : <MissingRecordScreen />;
}

function BaseContent({ base }: { base: KnowledgeBase }): ReactNode {
  const { t } = useTranslation();
  const items = useSelector(state => selectBaseItems(state, base.id));
  const addAction = useAddItemAction(base.id);
  const { renameAction, deleteAction } = useBaseActions(base.id);
  const moreAction = useMoreAction(base.name || t('common.untitled'), [renameAction], deleteAction);
  const hasItems = items.length > 0;

  const rows = items.map(item => ({ key: item.id, element: <ItemRow item={item} /> }));
  const emptyItem = buildEmptyItem({
    icon: 'file-plus-outline',
    title: t('knowledge.noItemsTitle'),
    message: t('knowledge.noItemsMessage'),
    actions: [{ ...addAction, label: t('knowledge.addFirstItem') }],
    isCompact: true,
  });
  return (
    <Screen actions={[addAction, moreAction]}>
      <SyncedList
        items={[
          { key: 'summary', element: <BaseSummary base={base} isSearchable={hasItems} /> },
          ...(hasItems ? rows : [emptyItem]),
        ]}
      />
    </Screen>
  );
}
