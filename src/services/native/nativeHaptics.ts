import { Platform } from 'react-native';
import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind, Haptics } from '../Haptics';

// These Android types obey the touch feedback setting; the library sends most others straight to the vibrator.
const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> =
  Platform.OS === 'android'
    ? { success: 'confirm', selection: 'clockTick', impact: 'longPress' }
    : { success: 'notificationSuccess', selection: 'selection', impact: 'impactMedium' };

export const nativeHaptics: Haptics = {
  playHaptic: kind => trigger(FEEDBACK_TYPES[kind]),
};
