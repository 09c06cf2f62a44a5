import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useContentInsets } from '../../components/screen/screenInsets';
import { TimelineGrid } from '../../components/timeline/TimelineGrid';
import { getTimelineHeight, type TimelineInsets } from '../../components/timeline/timelineLayout';

/** A 24-hour grid that opens scrolled to the hour before the current one. */
export function TimelineScrollView({
  insets,
  isScrollEnabled,
  children,
}: PropsWithChildren<{ insets: TimelineInsets; isScrollEnabled: boolean }>): ReactNode {
  const { bottom } = useContentInsets();
  const scrollView = useRef<ScrollViewInstance>(null);
  const hasScrolled = useRef(false);

  const scrollToNowOnce = (): void => {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      const firstHour = Math.max(new Date().getHours() - 1, 0);
      scrollView.current?.scrollTo({ y: getTimelineHeight(firstHour * 60), animated: false });
    }
  };

  return (
    <ScrollView
      ref={scrollView}
      scrollEnabled={isScrollEnabled}
      onContentSizeChange={scrollToNowOnce}
      contentContainerStyle={{ paddingBottom: bottom }}
      showsVerticalScrollIndicator={false}
    >
      <TimelineGrid insets={insets}>{children}</TimelineGrid>
    </ScrollView>
  );
}
