import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Action } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { normalizeLinkUrl } from '../../domain/linkUrl';
import { useWorkspaceNavigation } from '../../navigation/routes';
import type { FileSource } from '../../services/FilePicker';
import { createItem, createNoteItem } from '../../store/knowledge/knowledgeActions';
import { selectNote } from '../../store/notes/noteSelectors';
import { useAddFiles } from '../media/useAddFiles';
import { AddNotesSheet } from './sheets/AddNotesSheet';
import { SingleFieldSheet } from './sheets/SingleFieldSheet';

/** Opens a menu of everything that a base can hold. */
export function useAddItemAction(baseId: string): Action {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const addFiles = useAddFiles();
  const startNewNote = useStartNewNote(baseId);

  const buildFileAction = (source: FileSource, icon: Action['icon']): Action => ({
    icon,
    label: t(`knowledge.sources.${source}`),
    async onPress() {
      for (const media of await addFiles(source)) {
        createItem(store, baseId, { type: media.kind, title: media.fileName, mediaId: media.id });
      }
    },
  });
  const linkSheet = (
    <SingleFieldSheet
      draftKey="knowledgeLinkDraft"
      title={t('knowledge.addLink')}
      field={{
        label: t('knowledge.linkAddress'),
        placeholder: 'https://',
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      parseText={normalizeLinkUrl}
      invalidMessage={t('knowledge.invalidLink')}
      submitLabel={t('knowledge.add')}
      onSubmit={url => createItem(store, baseId, { type: 'link', url })}
    />
  );
  const actions: Action[] = [
    buildFileAction('documents', 'file-document-multiple-outline'),
    buildFileAction('photos', 'image-outline'),
    buildFileAction('camera', 'camera-outline'),
    buildFileAction('videos', 'play-box-outline'),
    { icon: 'web', label: t('knowledge.sources.link'), onPress: () => openSheet(linkSheet) },
    { icon: 'note-plus-outline', label: t('notes.new'), onPress: startNewNote },
    {
      icon: 'note-text-outline',
      label: t('knowledge.sources.existingNote'),
      onPress: () => openSheet(<AddNotesSheet baseId={baseId} />),
    },
  ];
  return {
    icon: 'plus',
    label: t('knowledge.addItem'),
    onPress: () => openSheet(<MenuSheet title={t('knowledge.addItem')} actions={actions} />),
  };
}

/** The editor creates a note at its first edit, so the item is added then and an untouched note leaves none. */
function useStartNewNote(baseId: string): () => void {
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const [newNoteId, setNewNoteId] = useState<string | null>(null);
  const createdNote = useSelector(state => selectNote(state, newNoteId));
  useEffect(() => {
    if (createdNote) {
      setNewNoteId(null);
      createNoteItem(store, baseId, createdNote);
    }
  }, [store, baseId, createdNote]);

  return () => {
    const noteId = createUuid();
    setNewNoteId(noteId);
    navigation.navigate('Note', { noteId, newNote: { projectId: null } });
  };
}
