import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ContentColor } from '../theme/palette';
import { SIZES } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ContentColor;
}

export function TextButton({ label, onPress, icon, color = 'link' }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="chip" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});
