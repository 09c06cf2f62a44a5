import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import type { NoteBlock } from '../../../api/types';
import { CheckRing } from '../../../components/CheckRing';
import { Text } from '../../../components/Text';
import type { ContentColor } from '../../../theme/palette';
import type { TextVariant } from '../../../theme/tokens';

interface BlockTextProps {
  variant: TextVariant;
  color: ContentColor;
  style: StyleProp<TextStyle>;
}

/** The typography of a block, for its input and for its read-only text alike. */
export function getBlockTextProps({ type, checked }: NoteBlock): BlockTextProps {
  const isChecked = type === 'checklist' && checked;
  return {
    variant: type === 'heading' ? 'heading' : 'body',
    color: isChecked ? 'mutedText' : 'text',
    style: [styles.text, type !== 'image' && styles[type], isChecked && styles.checked],
  };
}

interface TextBlockLayoutProps {
  block: NoteBlock;
  /** Without it the text is read-only. */
  input?: ReactNode;
  onToggle?: () => void;
}

/** `input` has the same position in the tree for every block type, so a conversion keeps its focus. */
export function TextBlockLayout({ block, input, onToggle }: TextBlockLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {block.type === 'checklist' && (
        <CheckRing
          label={block.text || t('notes.blocks.checklist')}
          isChecked={block.checked ?? false}
          onToggle={onToggle}
        />
      )}
      {input ?? (
        <Text
          selectable
          role={block.type === 'heading' ? 'heading' : undefined}
          {...getBlockTextProps(block)}
        >
          {block.text || ' '}
        </Text>
      )}
    </View>
  );
}

// TextField resets paddingTop, which would override paddingVertical.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1 },
  heading: { paddingTop: 12, paddingBottom: 4 },
  paragraph: { lineHeight: 25, paddingTop: 5, paddingBottom: 5 },
  checklist: { lineHeight: 24, paddingTop: 10, paddingBottom: 10 },
  checked: { textDecorationLine: 'line-through' },
});
