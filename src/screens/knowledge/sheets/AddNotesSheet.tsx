import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { deleteRecord } from '../../../store/deletion';
import { createNoteItem } from '../../../store/knowledge/knowledgeActions';
import { selectBaseItems } from '../../../store/knowledge/knowledgeSelectors';
import { selectNotes } from '../../../store/notes/noteSelectors';
import { TILES_BY_ITEM_TYPE } from '../itemTiles';
import { SelectionSheet } from './SelectionSheet';

/** Chooses which of the user's own notes a base holds. */
export function AddNotesSheet({ baseId }: { baseId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const items = useSelector(state => selectBaseItems(state, baseId));
  const notes = useSelector(state =>
    selectNotes(state).filter(note => note.ownerId === state.userId),
  );
  const itemIdsByNoteId = new Map(items.map(item => [item.noteId, item.id]));
  const options = notes.map(note => {
    const itemId = itemIdsByNoteId.get(note.id);
    return {
      id: note.id,
      icon: TILES_BY_ITEM_TYPE.note.icon,
      label: note.title,
      isSelected: itemId !== undefined,
      onChange: () =>
        itemId ? deleteRecord(store, 'knowledgeItem', itemId) : createNoteItem(store, baseId, note),
    };
  });
  return (
    <SelectionSheet
      title={t('knowledge.addNotes')}
      emptyMessage={t('notes.emptyTitle')}
      options={options}
    />
  );
}
