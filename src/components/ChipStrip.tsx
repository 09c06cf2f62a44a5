import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTERS } from '../theme/tokens';
import { Chip } from './Chip';

export interface ChipOption<Key extends string = string> {
  key: Key;
  label: string;
  count: number;
}

interface ChipStripProps<Key extends string> {
  options: ChipOption<Key>[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
}

/** One choice among chips in a row that scrolls sideways. */
export function ChipStrip<Key extends string>({
  options,
  selectedKey,
  onSelect,
}: ChipStripProps<Key>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(({ key, label, count }) => (
        <Chip
          key={key}
          role="radio"
          label={count > 0 ? `${label} ${count}` : label}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: GUTTERS.card, paddingBottom: 4 },
});
