import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DeviceSettings } from '../services/DeviceSettings';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, RADII, SHADOWS, SIZES } from '../theme/tokens';
import { useAnnouncement } from '../utils/useAnnouncement';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useBottomBarOffset } from './screen/screenInsets';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
/** Long enough to hear the message and move the focus to Undo. */
const SCREEN_READER_TOAST_DURATION_MS = 20_000;

export interface Toast {
  message: string;
  actions?: { label: string; onPress: () => void }[];
}

const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);
const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

/** For a component whose toast actions change its own state, and so stop working when it unmounts. */
export function useDismissToastOnUnmount(): void {
  const setToast = useRequiredContext(ShowToastContext, 'ToastProvider');
  useEffect(() => () => setToast(null), [setToast]);
}

/** Moves the toast to the top of the screen while `isSheetOpen`, so that it does not cover the sheet. */
export function useToastAtTop(isSheetOpen: boolean): void {
  const setOpenSheetCount = useRequiredContext(SetOpenSheetCountContext, 'ToastProvider');
  useLayoutEffect(() => {
    if (isSheetOpen) {
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isSheetOpen, setOpenSheetCount]);
}

/** Shows one toast at a time, above the tab bar. */
export function ToastProvider({
  deviceSettings,
  children,
}: PropsWithChildren<{ deviceSettings: DeviceSettings }>): ReactNode {
  const [{ toast, toastKey }, setState] = useState({ toast: null as Toast | null, toastKey: 0 });
  // A new key animates and announces a toast that has the same message as the previous one.
  const setToast = useCallback(
    (newToast: Toast | null) =>
      setState(state => ({ toast: newToast, toastKey: state.toastKey + 1 })),
    [],
  );
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [durationMs, setDurationMs] = useState(TOAST_DURATION_MS);
  useEffect(() => {
    if (toast) {
      deviceSettings
        .isScreenReaderEnabled()
        .then(isEnabled =>
          setDurationMs(isEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS),
        );
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast, durationMs, deviceSettings]);

  return (
    <ShowToastContext value={setToast}>
      <SetOpenSheetCountContext value={setOpenSheetCount}>{children}</SetOpenSheetCountContext>
      {toast && (
        <ToastView
          key={toastKey}
          {...toast}
          isAtTop={openSheetCount > 0}
          onDismiss={() => setToast(null)}
        />
      )}
    </ShowToastContext>
  );
}

function ToastView({
  message,
  actions = [],
  isAtTop,
  onDismiss,
}: Toast & { isAtTop: boolean; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + 8;
  const bottomBarOffset = useBottomBarOffset();
  const bottom = bottomBarOffset + SIZES.tabBar + 12;
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: bottomBarOffset }}
      style={[styles.container, isAtTop ? { top } : { bottom }]}
    >
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.toast, actions.length === 0 && styles.compactToast]}
      >
        <Pressable accessible={false} onPress={onDismiss} style={styles.message}>
          <Text role="status" variant="control" color="onPrimary">
            {message}
          </Text>
        </Pressable>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              onPress={() => {
                onDismiss();
                onPress();
              }}
              style={styles.action}
            >
              <Text variant="section" color="onPrimary">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(palette => ({
  container: {
    position: 'absolute',
    left: GUTTERS.card,
    right: GUTTERS.card,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 20,
    paddingRight: 10,
    borderRadius: RADII.card,
    backgroundColor: palette.primary,
    boxShadow: SHADOWS.floating,
  },
  // At full width, a toast without actions looks like the primary button below it.
  compactToast: { alignSelf: 'center', maxWidth: '100%' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 14, paddingRight: 10 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 10 },
}));
