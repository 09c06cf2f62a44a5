import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { BACKDROP_COLOR } from '../../theme/palette';

interface SheetBackdropProps {
  /** From -1, when the sheet is closed, to 0. */
  sheetIndex: SharedValue<number>;
  onPress: () => void;
}

/** Dims the screen behind a sheet. */
export function SheetBackdrop({ sheetIndex, onPress }: SheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }));
  return (
    <Pressable
      role="button"
      aria-label={t('common.dismiss')}
      onPress={onPress}
      // VoiceOver would otherwise tap the centre of the screen, which a tall sheet covers.
      onAccessibilityTap={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.fill, fadeStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: BACKDROP_COLOR } });
