import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { ContentColor } from '../theme/palette';
import { SHADOWS, SIZES } from '../theme/tokens';

export interface CapsuleProps {
  /** `floating` on the canvas, `muted` on a card or a sheet, `plain` for no background or padding. */
  variant: 'floating' | 'muted' | 'plain';
}

/** The rounded row that holds a search field, a composer or the progress of a request. */
export function Capsule({ variant, children }: PropsWithChildren<CapsuleProps>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.capsule, styles[variant]]}>{children}</View>;
}

/** The colour of a placeholder or an icon that has enough contrast on the background of `variant`. */
export function getHintColor(variant: CapsuleProps['variant']): ContentColor {
  return variant === 'muted' ? 'secondaryText' : 'mutedText';
}

const useStyles = createStyles(palette => ({
  capsule: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: SIZES.button / 2,
  },
  floating: { backgroundColor: palette.surface, boxShadow: SHADOWS.floating },
  muted: { backgroundColor: palette.mutedSurface },
  plain: { minHeight: 0, paddingLeft: 0, paddingRight: 0 },
}));
