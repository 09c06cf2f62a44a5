import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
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
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII } from '../../theme/tokens';
import { useBottomBarOffset } from '../screen/screenInsets';
import { useToastAtTop } from '../ToastProvider';
import { CloseSheetContext } from './sheetContexts';
import { useRouteChange } from './useRouteChange';

const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps extends PropsWithChildren {
  isCovered: boolean;
  onClosed: () => void;
}

/** One bottom sheet, as high as its content. */
export function SheetFrame({ isCovered, onClosed, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const { top } = useSafeAreaInsets();
  const bottomOffset = useBottomBarOffset();
  const paddingBottom = useKeyboardState(keyboard => keyboard.isVisible) ? 8 : bottomOffset;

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

  // A closing sheet ignores touches, so that a double tap cannot run its action twice.
  const content = (
    <View style={[styles.content, { paddingBottom }, isClosing && touchStyles.ignored]}>
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={t('common.sheet')}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        onClose={onClosed}
        topInset={top + 12}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {/* Unlike a scroll view, an empty list passes its viewport to a virtualized list in `content`. */}
        <BottomSheetFlatList
          data={[]}
          renderItem={() => null}
          ListHeaderComponent={content}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
        />
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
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
    height: 5,
    marginVertical: 9,
    borderRadius: RADII.capsule,
    backgroundColor: palette.border,
  },
  content: { paddingHorizontal: GUTTERS.sheet, paddingTop: 4, gap: 12 },
}));
