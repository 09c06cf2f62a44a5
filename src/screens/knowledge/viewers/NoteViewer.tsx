import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useSelector } from '../../../context/WorkspaceProvider';
import { isNoteEmpty } from '../../../domain/notes/blocks';
import { selectNote } from '../../../store/notes/noteSelectors';
import { GUTTERS } from '../../../theme/tokens';
import { ReadOnlyBlock } from '../../notes/editor/BlockRow';
import type { ViewerProps } from './viewerProps';

export function NoteViewer({ item, header, overview, sourceAction }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const blocks = useSelector(state => selectNote(state, item.noteId)?.blocks ?? []);
  const blockItems = blocks.map(block => ({
    key: `block:${block.id}`,
    element: (
      <View style={styles.block}>
        <ReadOnlyBlock block={block} />
      </View>
    ),
  }));
  const emptyItem = {
    key: 'empty',
    element: (
      <EmptyState
        isCompact
        icon="note-text-outline"
        title={t('notes.blankTitle')}
        message={t('notes.blankMessage')}
      />
    ),
  };
  return (
    <Screen {...header} footer={<Button {...sourceAction} isWide />}>
      <ScreenList
        items={[
          { key: 'overview', element: overview },
          ...(isNoteEmpty({ title: '', blocks }) ? [emptyItem] : blockItems),
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: GUTTERS.list } });
