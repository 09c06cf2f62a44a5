import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Logo } from './Logo';

/** Continues the native launch screen while the session and the cache load. */
export function LaunchScreen(): ReactNode {
  return (
    <View style={useStyles().screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.canvas,
  },
}));
