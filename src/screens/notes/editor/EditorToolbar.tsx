import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { TextBlockType } from '../../../domain/notes/blocks';
import { createStyles } from '../../../theme/createStyles';
import { DISABLED_OPACITY, RADII, SHADOWS, SIZES } from '../../../theme/tokens';
import type { NoteEditor } from './NoteEditor';
import { useAddImages } from './useAddImages';

const BLOCK_TYPE_ICONS: [TextBlockType, IconName][] = [
  ['heading', 'format-header-1'],
  ['paragraph', 'format-paragraph'],
  ['checklist', 'format-list-checks'],
];

export function EditorToolbar({ editor }: { editor: NoteEditor }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const addImages = useAddImages(editor);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const activeBlockId = useStore(editor.focusState, state => state.activeBlockId);
  const activeType = useStore(
    editor.draft.state,
    state => state.blocks.find(block => block.id === activeBlockId)?.type,
  );
  const canUndo = useStore(editor.draft.state, state => state.undoSteps.length > 0);

  return (
    <View style={styles.toolbar}>
      {BLOCK_TYPE_ICONS.map(([type, icon]) => (
        <ToolbarButton
          key={type}
          icon={icon}
          role="radio"
          aria-label={t(`notes.formats.${type}`)}
          aria-checked={type === activeType}
          onPress={() => editor.applyBlockType(type)}
        />
      ))}
      <ToolbarButton icon="image-outline" aria-label={t('notes.addImage')} onPress={addImages} />
      <ToolbarButton
        icon="undo"
        aria-label={t('notes.undoEdit')}
        disabled={!canUndo}
        onPress={() => editor.undoEdit()}
      />
      {isKeyboardVisible && (
        <ToolbarButton
          icon="keyboard-close-outline"
          aria-label={t('notes.hideKeyboard')}
          onPress={Keyboard.dismiss}
        />
      )}
    </View>
  );
}

function ToolbarButton({ icon, ...props }: TouchableProps & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, props.disabled && styles.disabled]}>
      <View style={[styles.highlight, props['aria-checked'] && styles.selected]}>
        <Icon name={icon} size={22} color="secondaryText" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  toolbar: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  button: { flex: 1, height: SIZES.button, paddingHorizontal: 4, paddingVertical: 6 },
  highlight: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  selected: { backgroundColor: palette.selectedFill },
  disabled: { opacity: DISABLED_OPACITY },
}));
