import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { FloatingButton } from '../components/FloatingButton';
import { Icon } from '../components/Icon';
import { useBottomBarOffset } from '../components/screen/screenInsets';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCaptureAction } from '../screens/capture/useCaptureAction';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, RADII, SHADOWS, SIZES } from '../theme/tokens';
import { useToday } from '../utils/useNow';
import type { TabRoutes } from './routes';

const TABS = [
  { name: 'Today', icon: 'white-balance-sunny', labelKey: 'today.title' },
  { name: 'Projects', icon: 'folder-outline', labelKey: 'projects.title' },
  { name: 'Calendar', icon: 'calendar-blank-outline', labelKey: 'calendar.title' },
  { name: 'Library', icon: 'bookshelf', labelKey: 'library.title' },
] as const;

// VoiceOver announces tabs only inside a `tabbar`; iOS has no trait for `tab` or `tablist`.
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomBarOffset();
  const today = useToday();
  const selectedName = state.routeNames[state.index];
  const calendarParams: TabRoutes['Calendar'] = state.routes[state.index]?.params;
  const hasDay = selectedName === 'Today' || selectedName === 'Calendar';
  const captureAction = useCaptureAction({
    dueDate: hasDay ? (calendarParams?.date ?? today) : null,
  });

  const openTab = (name: keyof TabRoutes): void => {
    const target = state.routes.find(route => route.name === name)?.key;
    // The list of the selected tab scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    // A tab keeps its params until it is pressed again, which returns the calendar to today.
    navigation.navigate(name, undefined, { merge: name !== selectedName });
  };

  return (
    <View style={[styles.bar, { bottom }]}>
      <View {...TAB_LIST_PROPS} style={styles.capsule}>
        {TABS.map(({ name, icon, labelKey }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'text' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => openTab(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text
                variant="tab"
                color={color}
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FloatingButton {...captureAction} size={SIZES.tabBar} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  bar: {
    position: 'absolute',
    left: GUTTERS.card,
    right: GUTTERS.card,
    flexDirection: 'row',
    gap: 10,
  },
  capsule: {
    flex: 1,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.capsule,
  },
  // Short labels get tabs of equal width, and a longer label widens its tab.
  label: { minWidth: SIZES.touchTarget },
  selectedTab: { backgroundColor: palette.selectedFill },
}));
