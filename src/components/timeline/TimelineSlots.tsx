import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { getTimelineHeight } from './timelineLayout';

const SLOT_DURATION_MIN = 30;
const SLOT_HEIGHT = getTimelineHeight(SLOT_DURATION_MIN);
const LAST_SLOT_INDEX = 47;
/** Keeps the start of a scroll from highlighting a slot. */
const PRESS_DELAY_MS = 80;

interface TimelineSlotsProps {
  label: string;
  /** Receives the slot's minute of the day, or null from a screen reader or a keyboard. */
  onPress: (minute: number | null) => void;
}

/** The pressable background of a day. It is one control, because a week would need 336. */
export function TimelineSlots({ label, onPress }: TimelineSlotsProps): ReactNode {
  const styles = useStyles();
  const [highlightTop, setHighlightTop] = useState(0);
  // A quick tap ends before the state from its start has rendered.
  const pressedMinute = useRef<number | null>(null);

  const startPress = ({ nativeEvent: { locationY } }: GestureResponderEvent): void => {
    if (locationY >= 0) {
      const slotIndex = Math.min(Math.floor(locationY / SLOT_HEIGHT), LAST_SLOT_INDEX);
      pressedMinute.current = slotIndex * SLOT_DURATION_MIN;
      setHighlightTop(slotIndex * SLOT_HEIGHT);
    }
  };
  const finishPress = (): void => {
    onPress(pressedMinute.current);
    pressedMinute.current = null;
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={startPress}
      onPress={finishPress}
      style={StyleSheet.absoluteFill}
    >
      {({ pressed }) => pressed && <View style={[styles.highlight, { top: highlightTop }]} />}
    </Pressable>
  );
}

const useStyles = createStyles(palette => ({
  highlight: {
    height: SLOT_HEIGHT,
    borderRadius: RADII.valueChip,
    backgroundColor: palette.selectedFill,
    pointerEvents: 'none',
  },
}));
