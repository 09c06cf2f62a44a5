import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { ContentColor } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { DISABLED_OPACITY, RADII, SHADOWS, SIZES } from '../theme/tokens';
import { useHasLargeText } from '../utils/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** Takes the free width of a row. */
  isWide?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  surface: 'text',
  plain: 'text',
  danger: 'onPrimary',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isWide,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isWide && styles.wide, isDisabled && styles.disabled]}
    >
      <View style={[styles.capsule, styles[size], isWide && styles.wideCapsule, styles[variant]]}>
        {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
        {icon && !isLoading && !hasLargeText && (
          <Icon name={icon} size={size === 'large' ? SIZES.icon : 18} color={color} />
        )}
        <Text
          variant={size === 'large' ? 'button' : 'section'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  wide: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingVertical: 6,
    borderRadius: RADII.capsule,
  },
  large: { minHeight: SIZES.button, paddingHorizontal: 22 },
  small: { minHeight: 38, paddingHorizontal: 15 },
  // A wide button is stretched, so its padding only limits the length of its label.
  wideCapsule: { paddingHorizontal: 12 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.selectedFill },
  surface: {
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
    minHeight: SIZES.touchTarget,
  },
  plain: { paddingHorizontal: 8 },
  danger: { backgroundColor: palette.danger },
  label: { flexShrink: 1 },
}));
