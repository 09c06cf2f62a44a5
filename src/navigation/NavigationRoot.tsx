import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { SheetProvider } from '../components/sheet/SheetProvider';
import { usePalette } from '../theme/ThemeProvider';

/** Passed as `screenLayout`, so that a screen that throws leaves the others usable. */
export function renderInErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => {
    const baseTheme = palette.colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.canvas } };
  }, [palette]);
  return (
    <NavigationContainer theme={theme}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
