import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type AccessibilityProps, type ViewProps, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles } from '../theme/createStyles';
import { MAX_BAR_FONT_SCALE, RADII } from '../theme/tokens';
import { Icon } from './Icon';
import type { Action } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Wider than any screen. A closed row ignores a swipe to the right, which is Back on iOS. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

/** Offers `actions` to screen readers, whose users cannot swipe or drag. */
export function getAccessibilityActionProps(
  actions: Pick<Action, 'label' | 'onPress'>[],
): AccessibilityProps & Pick<ViewProps, 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: event =>
      actions.find(action => action.label === event.nativeEvent.actionName)?.onPress(),
  };
}

/** Reveals `actions` on a left swipe. `children` must have an opaque background. */
export function SwipeRow({
  actions,
  children,
}: PropsWithChildren<{ actions: Action[] }>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) {
    return children;
  }

  const renderTray = (
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactNode => (
    <View aria-hidden={!isOpen} style={styles.tray}>
      {actions.map(({ icon, label, onPress, isDestructive }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={!isOpen}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          style={[styles.tile, isDestructive && styles.destructiveTile]}
        >
          <Icon name={icon} size={18} color={isDestructive ? 'onPrimary' : 'text'} />
          <Text
            variant="badge"
            color={isDestructive ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  return (
    <Swipeable
      renderRightActions={renderTray}
      overshootFriction={8}
      dragOffsetFromLeft={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(palette => ({
  tray: { flexDirection: 'row', gap: 6, paddingVertical: 5, paddingRight: 12 },
  tile: {
    minWidth: 70,
    paddingHorizontal: 8,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: palette.selectedFill,
  },
  destructiveTile: { backgroundColor: palette.danger },
}));
