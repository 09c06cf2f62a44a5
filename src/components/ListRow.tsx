import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTERS, SIZES } from '../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { ControlRow } from './ControlRow';
import { Icon } from './Icon';
import type { Action } from './IconButton';
import { getMetaLabel, MetaLine, type MetaPart } from './MetaLine';
import { RowLabels } from './RowLabels';
import { getAccessibilityActionProps } from './SwipeRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  meta?: MetaPart[];
  /** Shown below `meta`. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Shown before the chevron, as part of the pressable area. */
  badge?: BadgeProps | false;
  /** A separate control that replaces the chevron. */
  control?: ReactNode;
  /** Offered to screen readers. */
  actions?: Action[];
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A flat, full-width row of a list. */
export function ListRow({
  title,
  meta = [],
  detail,
  leading,
  badge,
  control,
  actions = [],
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <RowLabels badge={badge && <Badge {...badge} />}>
        <Text numberOfLines={2}>{title}</Text>
        <MetaLine parts={meta} />
        {detail}
      </RowLabels>
      {onPress && !control && <Icon name="chevron-right" color="mutedText" />}
    </>
  );
  return (
    <ControlRow control={control} style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={getMetaLabel([...meta, badge && { text: badge.label }])}
          {...getAccessibilityActionProps(actions)}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTERS.list },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
});
