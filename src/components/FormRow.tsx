import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../theme/tokens';
import { useHasLargeText } from '../utils/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FormRowLayoutProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  iconTint?: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

/** An icon, a label and a value, followed by controls. */
export function FormRowLayout({
  label,
  icon,
  iconTint,
  description,
  value,
  isDestructive,
  children,
}: FormRowLayoutProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasValueBelow = Boolean(value) && hasLargeText;
  const hasValueBeside = Boolean(value) && !hasLargeText;
  // Large text needs the icon's width, unless the icon's colour carries meaning.
  const hasIconSpace = !hasLargeText || iconTint !== undefined;
  return (
    <View style={styles.row}>
      {icon && hasIconSpace && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'danger' : 'mutedText'}
          tint={iconTint}
        />
      )}
      <View
        style={[
          styles.labels,
          hasValueBeside && styles.labelsBesideValue,
          hasLargeText && styles.largeLabels,
        ]}
      >
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {hasValueBelow && (
          <Text variant="control" color="mutedText" numberOfLines={2}>
            {value}
          </Text>
        )}
        {description ? (
          <Text variant="subtitle" color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      {hasValueBeside && (
        <Text variant="control" color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}

interface FormRowProps extends Omit<FormRowLayoutProps, 'children'> {
  /** Without it the row is read-only. */
  onPress?: () => void;
  /** Says what `onPress` opens. Null for a row that acts at once. */
  trailingIcon?: IconName | null;
}

/** A row that shows a value and opens its picker or screen. */
export function FormRow({
  value,
  onPress,
  trailingIcon = 'chevron-right',
  ...layoutProps
}: FormRowProps): ReactNode {
  const content = (
    <FormRowLayout {...layoutProps} value={value}>
      {onPress && trailingIcon && !layoutProps.isDestructive && (
        <View style={styles.chevron}>
          <Icon name={trailingIcon} color="mutedText" />
        </View>
      )}
    </FormRowLayout>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={value ? `${layoutProps.label}: ${value}` : layoutProps.label}
      accessibilityHint={layoutProps.description}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.formRow, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 10, gap: 1 },
  // A long value is truncated, so it never forces a break inside a word of the label.
  labelsBesideValue: { flexGrow: 0, maxWidth: '55%' },
  largeLabels: { minWidth: '35%' },
  value: { flex: 1, textAlign: 'right' },
  chevron: { marginLeft: -8, marginRight: -4 },
});
