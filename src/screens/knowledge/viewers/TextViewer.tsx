import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FormRow } from '../../../components/FormRow';
import { Screen } from '../../../components/screen/Screen';
import { buildInsetItem, ScreenList } from '../../../components/screen/ScreenList';
import { Text } from '../../../components/Text';
import { GUTTERS } from '../../../theme/tokens';
import { useItemText } from './useItemText';
import { useTextItems } from './useTextItems';
import type { ViewerProps } from './viewerProps';

/** The text that the server extracted from a document, an image or a link. */
export function TextViewer({
  item,
  location,
  header,
  overview,
  sourceAction,
}: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const text = useItemText(item, location);
  const textItems = useTextItems({
    title: t(item.type === 'image' ? 'knowledge.recognizedText' : 'knowledge.text'),
    text,
    location,
    contextSectionCount: 0,
    renderSection: ({ page, text: sectionText }, index) => (
      <View style={styles.section}>
        {page !== null && page !== text.sections[index - 1]?.page && (
          <Badge label={t('search.page', { page })} />
        )}
        <Text selectable style={styles.text}>
          {sectionText}
        </Text>
      </View>
    ),
  });
  const addressCard = item.url !== null && (
    <RowCard>
      <FormRow icon="web" label={item.url} />
    </RowCard>
  );

  return (
    <Screen {...header} footer={<Button {...sourceAction} isWide />}>
      <ScreenList
        items={[
          { key: 'overview', element: overview },
          ...(addressCard ? [buildInsetItem('address', addressCard)] : []),
          ...textItems,
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'flex-start', gap: 8, paddingHorizontal: GUTTERS.list, paddingBottom: 16 },
  text: { alignSelf: 'stretch' },
});
