import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type ViewInstance,
} from 'react-native';
import { KeyboardController, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII } from '../../theme/tokens';
import { useToastAtTop } from '../ToastProvider';
import { SheetBackdrop } from './SheetBackdrop';
import { CloseSheetContext } from './sheetContexts';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRouteChange } from './useRouteChange';
import { useSheetLayout } from './useSheetLayout';

const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const HANDLE_BAR_HEIGHT = 5;
const HANDLE_MARGIN = 9;
const HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * HANDLE_MARGIN;

interface SheetFrameProps extends PropsWithChildren {
  isCovered: boolean;
  onClosed: () => void;
}

/** One bottom sheet, as high as its content. */
export function SheetFrame({ isCovered, onClosed, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useRef<ViewInstance>(null);
  const sheet = useRef<BottomSheet>(null);
  const list = useRef<BottomSheetFlatListMethods>(null);
  const contentView = useRef<ViewInstance>(null);
  const [isClosing, setIsClosing] = useState(false);
  const sheetIndex = useSharedValue(-1);
  const { topInset, paddingBottom, keyboardOverlap, maxHeight } = useSheetLayout();
  const visibleHeight = maxHeight && maxHeight - HANDLE_HEIGHT - paddingBottom;
  const scrollToFocusedInput = useFocusedInputScroll(list, contentView, visibleHeight);

  const startClosing = useCallback(() => {
    setIsClosing(true);
    sheet.current?.forceClose();
    // The library ignores a close that arrives before its first layout, and then never calls onClose.
    setTimeout(onClosed, ANIMATION.duration);
  }, [onClosed]);
  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    startClosing();
  }, [startClosing]);
  // The sheet would cover the new screen, which may have opened the keyboard for its own input.
  useRouteChange(startClosing);
  useToastAtTop(!isClosing);

  useEffect(() => {
    if (Platform.OS === 'android' && !isCovered) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }
  }, [closeSheet, isCovered]);

  const moveScreenReaderFocus = (index: number): void => {
    // With the keyboard open, an input in the sheet already has the focus.
    if (index === 0 && dialog.current && !KeyboardController.isVisible()) {
      AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus');
    }
  };

  // A closing sheet ignores touches, so that a double tap cannot run its action twice.
  const content = (
    <View
      ref={contentView}
      style={[styles.content, { paddingBottom }, isClosing && touchStyles.ignored]}
    >
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </View>
  );

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label={t('common.sheet')}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <SheetBackdrop sheetIndex={sheetIndex} onPress={closeSheet} />
      {/* The library's own keyboard handling misses an open keyboard, and on iOS can leave the sheet raised. */}
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheet}
          onClose={onClosed}
          onChange={moveScreenReaderFocus}
          animatedIndex={sheetIndex}
          topInset={topInset}
          maxDynamicContentSize={maxHeight}
          animationConfigs={ANIMATION}
          enablePanDownToClose
          backgroundComponent={Background}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          {/* Unlike a scroll view, an empty list passes its viewport to a virtualized list in `content`. */}
          <BottomSheetFlatList
            ref={list}
            data={[]}
            renderItem={() => null}
            ListHeaderComponent={content}
            onContentSizeChange={scrollToFocusedInput}
            removeClippedSubviews={false}
            keyboardDismissMode="none"
            keyboardShouldPersistTaps="handled"
          />
        </BottomSheet>
      </KeyboardStickyView>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background, touchStyles.ignored]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const touchStyles = StyleSheet.create({ ignored: { pointerEvents: 'none' } });

const useStyles = createStyles(palette => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: HANDLE_BAR_HEIGHT,
    marginVertical: HANDLE_MARGIN,
    borderRadius: RADII.capsule,
    backgroundColor: palette.border,
  },
  content: { paddingHorizontal: GUTTERS.sheet, paddingTop: 4, gap: 12 },
}));
