import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTERS, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AddRowProps {
  label: string;
  onPress: () => void;
  /** The kind of list item that the icon and the label line up with. */
  alignment?: 'card' | 'task';
}

/** The row of a list that starts a new item on another screen. */
export function AddRow({ label, onPress, alignment = 'card' }: AddRowProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.row, styles[alignment]]}>
      <Icon name="plus" size={SIZES.ring} color="mutedText" />
      <Text color="mutedText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  card: { gap: 20, paddingHorizontal: GUTTERS.card + GUTTERS.list + 8 },
  task: { gap: 12, paddingHorizontal: GUTTERS.list },
  label: { flex: 1 },
});
