import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import type { ListSection } from '../../components/screen/useSectionItems';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, SIZES } from '../../theme/tokens';

export interface ProjectSection extends ListSection {
  icon: IconName;
}

interface SectionTabsProps {
  sections: ProjectSection[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** The count is above the label, so that four sections fit a narrow phone in every language. */
export function SectionTabs({ sections, selectedKey, onSelect }: SectionTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {sections.map(({ key, icon, label, count }) => {
        const isSelected = key === selectedKey;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="radio"
            aria-label={count > 0 ? `${label} ${count}` : label}
            aria-checked={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View style={styles.iconRow}>
              <Icon name={icon} size={17} color={color} />
              {count > 0 && (
                <Text variant="section" color={color}>
                  {count}
                </Text>
              )}
            </View>
            <Text variant="badge" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: GUTTERS.list,
    paddingBottom: 6,
  },
  tab: {
    flexGrow: 1,
    // Short labels get tabs of similar width, and a longer label widens its tab.
    minWidth: 62,
    minHeight: SIZES.formRow,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 5,
    borderRadius: 16,
    backgroundColor: palette.selectedFill,
  },
  selectedTab: { backgroundColor: palette.primary },
  iconRow: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
