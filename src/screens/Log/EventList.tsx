import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { contentStyles } from '~/components/layout/contentStyles';
import { SectionHeader } from '~/components/lists/SectionHeader';
import type { EpisodeTag } from '~/domain/annotations';
import type { DayLog } from '~/domain/dayLog';
import type { LocalDate } from '~/domain/time';
import { addTagRows } from '~/features/annotations/tagRows';
import { listLogRows } from '~/features/log/logRows';
import { presentLogSections } from '~/features/log/logSections';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useDayTags } from '~/state/useAnnotations';
import { spacing } from '~/theme/tokens';
import { EventListCell } from './EventListCell';

interface EventListProps extends Pick<DayLog, 'events' | 'episodes'> {
  date: LocalDate;
  /** Scrolls with the list, above the first event. */
  children: ReactElement;
}

export function EventList({ date, events, episodes, children }: EventListProps) {
  const localizer = useLocalizer();
  const { toggleTag } = usePhoneRuntime().annotations;
  const tags = useDayTags(date);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const logSections = useMemo(
    () => presentLogSections({ events, episodes }, localizer),
    [events, episodes, localizer],
  );
  const sections = useMemo(
    () =>
      logSections.map(({ id, title, episode, entries }) => ({
        key: id,
        title,
        data: addTagRows(listLogRows(entries, expandedKeys), episode, tags, expandedKeys),
      })),
    [logSections, expandedKeys, tags],
  );

  const toggleExpanded = useCallback(
    (rowKey: string) =>
      setExpandedKeys((keys) =>
        keys.includes(rowKey) ? keys.filter((key) => key !== rowKey) : [...keys, rowKey],
      ),
    [],
  );
  const toggleDayTag = useCallback(
    (episodeId: string, tag: EpisodeTag) => toggleTag(date, episodeId, tag),
    [toggleTag, date],
  );

  return (
    <SectionList
      sections={sections}
      windowSize={5}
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
          onToggleExpanded={toggleExpanded}
          onToggleTag={toggleDayTag}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.xs },
});
