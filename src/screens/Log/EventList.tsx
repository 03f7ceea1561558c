import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { contentStyles } from '~/components/layout/contentStyles';
import { SectionHeader } from '~/components/lists/SectionHeader';
import type { DayLog } from '~/domain/dayLog';
import { listLogRows } from '~/features/log/logRows';
import { presentLogSections } from '~/features/log/logSections';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { EventListCell } from './EventListCell';

interface EventListProps extends Pick<DayLog, 'events' | 'episodes'> {
  /** Scrolls with the list, above the first event. */
  children: ReactElement;
}

export function EventList({ events, episodes, children }: EventListProps) {
  const localizer = useLocalizer();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const logSections = useMemo(
    () => presentLogSections({ events, episodes }, localizer),
    [events, episodes, localizer],
  );
  const sections = logSections.map(({ id, title, entries }) => ({
    key: id,
    title,
    data: listLogRows(entries, expandedKeys),
  }));

  const toggleFold = (foldKey: string) =>
    setExpandedKeys((keys) =>
      keys.includes(foldKey) ? keys.filter((key) => key !== foldKey) : [...keys, foldKey],
    );

  return (
    <SectionList
      sections={sections}
      contentContainerStyle={contentStyles.column}
      ListHeaderComponent={children}
      renderSectionHeader={({ section: { title } }) => (
        <View style={styles.sectionHeader}>
          {title !== null && <SectionHeader title={title} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <EventListCell
          row={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onToggleFold={toggleFold}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.xs },
});
