import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../../components/sheet/sheetContexts';
import { useAddFiles } from '../../media/useAddFiles';
import type { NoteEditor } from './NoteEditor';

/** Returns a function that asks for a source and inserts the picked images at the caret. */
export function useAddImages(editor: NoteEditor): () => void {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const addFiles = useAddFiles();

  const insertImages = async (source: 'photos' | 'camera'): Promise<void> => {
    const images = await addFiles(source);
    if (images.length > 0) {
      editor.insertImages(images.map(image => image.id));
    }
  };
  const actions: Action[] = [
    {
      icon: 'image-multiple-outline',
      label: t('notes.choosePhoto'),
      onPress: () => insertImages('photos'),
    },
    { icon: 'camera-outline', label: t('notes.takePhoto'), onPress: () => insertImages('camera') },
  ];
  return () => openSheet(<MenuSheet title={t('notes.addImage')} actions={actions} />);
}
