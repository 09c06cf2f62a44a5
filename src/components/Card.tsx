import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, RADII, SHADOWS } from '../theme/tokens';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  /** For a card on a surface, such as inside a sheet. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isMuted, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isMuted ? styles.muted : styles.raised, style]}>{children}</View>
  );
}

/** A card of rows with a divider between each two. Leave a row out instead of rendering it as null. */
export function RowCard({ isMuted, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isMuted={isMuted} style={styles.rowCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </Card>
  );
}

/** The line between two rows of a list that is one child of a RowCard. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** The grey line of text above or below a card. */
export function Caption({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="subtitle" color="mutedText" style={useStyles().caption}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(palette => ({
  card: { paddingHorizontal: GUTTERS.list, paddingVertical: GUTTERS.card, gap: 8 },
  raised: { borderRadius: RADII.card, backgroundColor: palette.surface, boxShadow: SHADOWS.card },
  muted: { borderRadius: RADII.smallCard, backgroundColor: palette.mutedSurface },
  rowCard: { paddingVertical: 2, gap: 0 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.divider },
  caption: { paddingHorizontal: 12, marginTop: 2, marginBottom: -4 },
}));
