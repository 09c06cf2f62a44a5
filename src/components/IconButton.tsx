import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { ContentColor } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { DISABLED_OPACITY, SIZES } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A command as headers, menus and swipe trays show it. */
export interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

type IconButtonVariant = 'plain' | 'muted' | 'primary';

const ICON_COLORS: Record<IconButtonVariant, ContentColor> = {
  plain: 'mutedText',
  muted: 'secondaryText',
  primary: 'onPrimary',
};

interface IconButtonProps extends Action {
  variant?: IconButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  isLoading,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = ICON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  circle: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  muted: { backgroundColor: palette.selectedFill },
  primary: { backgroundColor: palette.primary },
}));
