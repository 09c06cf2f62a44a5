import { Platform } from 'react-native';
import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind, Haptics } from '../Haptics';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> =
  Platform.OS === 'android'
    ? { success: 'effectDoubleClick', selection: 'effectTick', impact: 'effectHeavyClick' }
    : { success: 'notificationSuccess', selection: 'selection', impact: 'impactMedium' };

export const nativeHaptics: Haptics = {
  playHaptic: kind => trigger(FEEDBACK_TYPES[kind]),
};
