import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

export function Badge({ label, hue = 'gray', icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().hues[hue].fill }]}>
      {icon && <Icon name={icon} size={13} color="secondaryText" />}
      <Text variant="badge" color="secondaryText" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 7,
  },
  label: { flexShrink: 1 },
});
