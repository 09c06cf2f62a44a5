import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTERS, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  isDanger?: boolean;
  action?: TextButtonProps;
}

export function SectionHeader({ title, count, isDanger, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="section"
        color={isDanger ? 'danger' : 'secondaryText'}
        style={styles.title}
      >
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTERS.list,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
