import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII, SIZES } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconTint?: string;
  trailingIcon?: IconName;
  /** `radio` for one choice of several, `checkbox` for an independent one. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  accessibilityLabel?: string;
  /** Adds a cross with a touch target of its own. */
  onRemove?: () => void;
}

export function Chip({
  label,
  onPress,
  icon,
  iconTint,
  trailingIcon,
  role = 'button',
  isSelected = false,
  accessibilityLabel = label,
  onRemove,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  const chip = (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.capsule, isSelected && styles.selected, onRemove && styles.removable]}>
        {icon && <Icon name={icon} size={16} color={color} tint={iconTint} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
  return onRemove ? (
    <View style={styles.target}>
      {chip}
      <Touchable
        aria-label={t('common.removeItem', { title: label })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <Icon name="close" size={16} color={color} />
      </Touchable>
    </View>
  ) : (
    chip
  );
}

/** Lays out chips or small buttons in wrapping rows. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(palette => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  capsule: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.capsule,
    backgroundColor: palette.selectedFill,
  },
  selected: { backgroundColor: palette.primary },
  removable: { paddingRight: 32 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: SIZES.touchTarget,
    paddingRight: 10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
}));
