import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Hue } from '../theme/palette';
import { GUTTERS } from '../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import type { Action } from './IconButton';
import { IconTile } from './IconTile';
import { getAccessibilityActionProps } from './SwipeRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RecordCardProps {
  icon: IconName;
  hue: Hue;
  title: string;
  description: string;
  /** False and undefined entries are skipped. */
  badges: (BadgeProps | false | undefined)[];
  /** Offered to screen readers. */
  actions: Action[];
  onPress: () => void;
  onLongPress?: () => void;
}

/** A card of a list that opens a record. */
export function RecordCard({
  icon,
  hue,
  title,
  description,
  actions,
  badges,
  ...pressProps
}: RecordCardProps): ReactNode {
  const styles = useStyles();
  const visibleBadges = badges.flatMap(badge => badge || []);
  return (
    <View style={styles.inset}>
      <Touchable
        aria-label={title}
        accessibilityHint={[...visibleBadges.map(badge => badge.label), description]
          .filter(Boolean)
          .join(', ')}
        {...getAccessibilityActionProps(actions)}
        {...pressProps}
      >
        <Card style={styles.card}>
          <IconTile icon={icon} hue={hue} />
          <View style={styles.labels}>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            {description !== '' && (
              <Text variant="subtitle" color="mutedText" numberOfLines={2}>
                {description}
              </Text>
            )}
            <View style={styles.badges}>
              {visibleBadges.map((badge, index) => (
                <Badge key={index} {...badge} />
              ))}
            </View>
          </View>
          <View style={styles.chevron}>
            <Icon name="chevron-right" color="mutedText" />
          </View>
        </Card>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  inset: { paddingHorizontal: GUTTERS.card, paddingVertical: 6, backgroundColor: palette.canvas },
  card: { flexDirection: 'row', gap: 12 },
  labels: { flex: 1, gap: 3 },
  chevron: { marginTop: 10, marginLeft: -8, marginRight: -4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6, marginRight: -24 },
}));
