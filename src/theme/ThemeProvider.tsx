import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type AppearancePreference = 'system' | 'light' | 'dark';

const PaletteContext = createContext(LIGHT_PALETTE);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: AppearancePreference }>): ReactNode {
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
