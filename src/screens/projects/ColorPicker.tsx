import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROJECT_COLORS } from '../../../server/src/domain/project-defaults';
import type { Project } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../theme/ThemeProvider';
import { RADII, SIZES } from '../../theme/tokens';

export function ColorPicker({
  value,
  onChange,
}: {
  value: Project['color'];
  onChange: (color: Project['color']) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { hues } = usePalette();
  return (
    <View style={styles.picker}>
      <Text variant="section" color="secondaryText">
        {t('projects.color')}
      </Text>
      <View style={styles.swatches}>
        {PROJECT_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`projects.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: hues[color].accent }]}
          >
            {color === value && <Icon name="check-bold" color="onPrimary" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 10, paddingHorizontal: 4 },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
