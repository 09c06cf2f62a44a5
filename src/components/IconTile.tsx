import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, hue }: { icon: IconName; hue: Hue }): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} size={22} tint={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
