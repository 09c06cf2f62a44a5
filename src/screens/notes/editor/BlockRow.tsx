import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { NoteBlock } from '../../../api/types';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/ServicesContext';
import { ImageBlock } from './ImageBlock';
import type { NoteEditor } from './NoteEditor';
import { getBlockTextProps, TextBlockLayout } from './TextBlockLayout';
import { useBlockInputProps } from './useBlockInputProps';

interface BlockRowProps {
  editor: NoteEditor;
  blockId: string;
  canEdit: boolean;
}

/** Subscribes to its own block, so that typing re-renders no other. */
export const BlockRow = memo(function BlockRowContent({
  editor,
  blockId,
  canEdit,
}: BlockRowProps): ReactNode {
  const block = useStore(
    editor.draft.state,
    useShallow(state => state.blocks.find(({ id }) => id === blockId)),
  );
  if (!block) {
    return null;
  }
  if (!canEdit) {
    return <ReadOnlyBlock block={block} />;
  }
  return block.imageId ? (
    <ImageBlock imageId={block.imageId} onRemove={() => editor.removeBlock(blockId)} />
  ) : (
    <EditableTextBlock editor={editor} block={block} />
  );
});

export function ReadOnlyBlock({ block }: { block: NoteBlock }): ReactNode {
  return block.imageId ? <ImageBlock imageId={block.imageId} /> : <TextBlockLayout block={block} />;
}

function EditableTextBlock({ editor, block }: { editor: NoteEditor; block: NoteBlock }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const inputProps = useBlockInputProps(editor, block.id, block.text ?? '');
  const isOnlyBlock = useStore(editor.draft.state, state => state.blocks.length === 1);
  const label = t(`notes.blocks.${block.type}`);
  const paragraphPlaceholder = isOnlyBlock ? t('notes.bodyPlaceholder') : '';

  return (
    <TextBlockLayout
      block={block}
      onToggle={() => {
        haptics.playHaptic('impact');
        editor.toggleChecked(block.id);
      }}
      input={
        <TextField
          {...inputProps}
          {...getBlockTextProps(block)}
          multiline
          label={label}
          placeholder={block.type === 'paragraph' ? paragraphPlaceholder : label}
        />
      }
    />
  );
}
