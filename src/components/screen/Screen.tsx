import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, SIZES } from '../../theme/tokens';
import { FloatingButton } from '../FloatingButton';
import type { Action } from '../IconButton';
import { CanvasFade } from './CanvasFade';
import { HEADER_HEIGHT, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ContentInsetsContext, useBottomBarOffset } from './screenInsets';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Replaces the title and the header buttons. */
  header?: ReactNode;
  /** A row of controls that floats at the bottom and rises with the keyboard. */
  footer?: ReactNode;
  /** A round button in the bottom corner, for a screen without a footer. */
  floatingAction?: Action;
}

const FOOTER_GAP = 12;

/** The frame of every screen. Its child is a ScreenList or a ScreenScrollView. */
export function Screen({
  header,
  footer,
  floatingAction,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(SIZES.button);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const barOffset = useBottomBarOffset();
  const footerOffset = barOffset + (hasTabBar || floatingAction ? SIZES.tabBar + FOOTER_GAP : 0);
  const safeAreaTop = useSafeAreaInsets().top;
  const top = safeAreaTop + HEADER_HEIGHT + 8;
  const aboveKeyboard = footer ? footerHeight + FOOTER_GAP : 0;
  const bottom = footerOffset + aboveKeyboard + 8;
  const contentInsets = useMemo(
    () => ({ top, bottom, aboveKeyboard }),
    [top, bottom, aboveKeyboard],
  );

  return (
    <View style={styles.screen}>
      {header ? (
        <View style={[styles.header, { top: safeAreaTop }]}>{header}</View>
      ) : (
        <ScreenHeader {...headerProps} />
      )}
      <ContentInsetsContext value={contentInsets}>{children}</ContentInsetsContext>
      <CanvasFade edge="top" height={top} />
      {hasTabBar || footer ? <CanvasFade edge="bottom" height={bottom} /> : null}
      {floatingAction && (
        <View style={[styles.floatingButton, { bottom: barOffset }]}>
          <FloatingButton {...floatingAction} size={SIZES.tabBar} />
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerOffset - FOOTER_GAP }}
          style={[styles.footerContainer, { bottom: footerOffset }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  header: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    height: HEADER_HEIGHT,
    justifyContent: 'flex-end',
  },
  floatingButton: { position: 'absolute', right: GUTTERS.card },
  footerContainer: { position: 'absolute', left: GUTTERS.card, right: GUTTERS.card },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 10 },
}));
