import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTERS, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The row of a list that starts a new item on another screen. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name="plus" size={SIZES.ring} color="mutedText" />
      <Text color="mutedText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The icon and the label line up with the tile and the title of a card.
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: GUTTERS.card + GUTTERS.list + 8,
  },
  label: { flex: 1 },
});
