import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { Text } from './Text';

export function Avatar({ name, hue = 'blue' }: { name: string; hue?: Hue }): ReactNode {
  const [initial = ''] = [...name.trim()];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: usePalette().hues[hue].fill }]}>
      <Text variant="button" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
