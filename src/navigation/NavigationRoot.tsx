import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { LaunchScreen } from '../components/LaunchScreen';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { SheetProvider } from '../components/sheet/SheetProvider';
import { createStyles } from '../theme/createStyles';
import { usePalette } from '../theme/ThemeProvider';
import { useWorkspaceLinking } from './useWorkspaceLinking';

/** Passed as `screenLayout`, so that a screen that throws leaves the others usable. */
export function renderInErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const linking = useWorkspaceLinking();
  const styles = useStyles();
  const palette = usePalette();
  const theme = useMemo(() => {
    const baseTheme = palette.colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.canvas } };
  }, [palette]);
  return (
    <View style={styles.root}>
      <NavigationContainer theme={theme} linking={linking} fallback={<LaunchScreen />}>
        <SheetProvider>{children}</SheetProvider>
      </NavigationContainer>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  // The native launch screen stays behind the app and must not show through a transition.
  root: { flex: 1, backgroundColor: palette.canvas },
}));
