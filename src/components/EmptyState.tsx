import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The first is the primary one. */
  actions?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
  isError?: boolean;
  /** For use below other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  actions = [],
  isError,
  isCompact,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.iconCircle, isError && styles.errorCircle]}>
        <Icon name={icon} size={28} color={isError ? 'danger' : 'secondaryText'} />
      </View>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text role={isError ? 'alert' : undefined} variant="control" color="mutedText" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            size="small"
            variant={index === 0 ? 'primary' : 'secondary'}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 28,
    paddingTop: 140,
    paddingBottom: 24,
  },
  compact: { paddingTop: 32, paddingBottom: 8 },
  iconCircle: {
    width: 64,
    height: 64,
    marginBottom: 10,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.selectedFill,
  },
  errorCircle: { backgroundColor: palette.hues.red.fill },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginTop: 10,
    // Two buttons need part of the container's padding to fit one row on a narrow phone.
    marginHorizontal: -12,
    alignSelf: 'stretch',
  },
}));
