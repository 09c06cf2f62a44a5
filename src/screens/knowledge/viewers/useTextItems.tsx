import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { buildInsetItem, buildSection, type ListItem } from '../../../components/screen/ScreenList';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { TextButton } from '../../../components/TextButton';
import { findSectionIndex, type ItemLocation } from '../../../domain/itemLocation';
import type { ItemSection, ItemText } from './useItemText';

interface TextItemsOptions {
  title: string;
  text: ItemText;
  location: ItemLocation;
  /** How many sections before `location` are shown at first. */
  contextSectionCount: number;
  renderSection: (section: ItemSection, index: number) => ReactNode;
}

/** The list section of an item's text. It starts at `location`, so that the passage is in view without scrolling. */
export function useTextItems({
  title,
  text,
  location,
  contextSectionCount,
  renderSection,
}: TextItemsOptions): ListItem[] {
  const { t } = useTranslation();
  const [isStartShown, setIsStartShown] = useState(false);
  const firstIndex = isStartShown
    ? 0
    : Math.max(findSectionIndex(text.sections, location) - contextSectionCount, 0);
  const showStartAction = {
    label: t('knowledge.showFromStart'),
    onPress: () => setIsStartShown(true),
  };
  const sectionItems = text.sections
    .map((section, index) => ({ key: `text:${index}`, element: renderSection(section, index) }))
    .slice(firstIndex);
  const loadingItem = useLoadingItem(text.loading);

  return buildSection(
    'text',
    { title, action: firstIndex > 0 ? showStartAction : undefined },
    text.hasMore ? [...sectionItems, loadingItem] : sectionItems,
  );
}

function useLoadingItem({
  isRunning,
  errorCode,
  errorMessage,
  run,
}: ItemText['loading']): ListItem {
  const { t } = useTranslation();
  if (isRunning) {
    return { key: 'text-loading', element: <SkeletonRows /> };
  }
  if (errorMessage === null) {
    return buildInsetItem(
      'text-more',
      <TextButton label={t('knowledge.showMore')} onPress={run} />,
    );
  }
  const retryAction = { label: t('common.retry'), onPress: run };
  return buildInsetItem(
    'text-error',
    errorCode === 'network_error' ? (
      <Notice
        hue="gray"
        icon="cloud-off-outline"
        message={t('knowledge.textOffline')}
        action={retryAction}
      />
    ) : (
      <Notice message={errorMessage} action={retryAction} />
    ),
  );
}
