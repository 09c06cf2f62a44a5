import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, MAX_BAR_FONT_SCALE, RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { FloatingButton } from '../FloatingButton';
import { Icon } from '../Icon';
import type { Action } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: Pick<Action, 'label' | 'onPress'>;
  leading?: Action | 'back' | 'close' | 'none';
  actions?: Action[];
}

export const HEADER_HEIGHT = 68;
/** Includes a gap between a round button and a truncated title. */
const MIN_SIDE_WIDTH = SIZES.headerButton + 4;

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  leading = 'back',
  actions = [],
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Equal side widths keep the title centred.
  const sideStyle = { width: Math.max(SIZES.headerButton * actions.length, MIN_SIDE_WIDTH) };
  return (
    <View style={[styles.header, { top: top + 8 }]}>
      <View style={sideStyle}>{leading !== 'none' && <LeadingButton leading={leading} />}</View>
      <View style={styles.titles}>
        {titleAction ? (
          <Touchable
            aria-label={`${titleAction.label}: ${title}`}
            onPress={titleAction.onPress}
            style={styles.titleButton}
          >
            <View style={styles.buttonTitles}>
              <Titles title={title} subtitle={subtitle} />
            </View>
            <Icon name="chevron-down" size={22} color="mutedText" />
          </Touchable>
        ) : (
          <Titles title={title} subtitle={subtitle} />
        )}
      </View>
      <View style={[sideStyle, styles.trailing]}>
        <HeaderActions actions={actions} />
      </View>
    </View>
  );
}

function Titles({ title, subtitle }: Pick<ScreenHeaderProps, 'title' | 'subtitle'>): ReactNode {
  return (
    <>
      {title ? (
        <Text
          role="heading"
          variant="header"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text
          variant="subtitle"
          color="mutedText"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

function LeadingButton({ leading }: { leading: Action | 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (typeof leading === 'object') {
    return <FloatingButton {...leading} />;
  }
  return (
    <FloatingButton
      icon={leading === 'back' ? 'chevron-left' : 'close'}
      label={t(`common.${leading}`)}
      onPress={navigation.goBack}
    />
  );
}

function HeaderActions({ actions }: { actions: Action[] }): ReactNode {
  const styles = useStyles();
  const [firstAction] = actions;
  if (actions.length < 2) {
    return firstAction && <FloatingButton {...firstAction} />;
  }
  return (
    <View style={styles.capsule}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.capsuleButton}>
          <Icon name={icon} size={22} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    left: GUTTERS.card,
    right: GUTTERS.card,
    height: SIZES.headerButton,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1, paddingHorizontal: 2 },
  trailing: { alignItems: 'flex-end' },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  buttonTitles: { flexShrink: 1 },
  capsule: {
    flexDirection: 'row',
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  capsuleButton: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
