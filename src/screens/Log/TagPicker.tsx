import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { AppText } from '~/components/primitives/AppText';
import { EPISODE_TAGS, type EpisodeTag } from '~/domain/annotations';
import type { RecoveryEpisode } from '~/domain/records';
import { getEpisodeStartTime } from '~/features/log/episodeTimes';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { TagButton } from './TagButton';

interface TagPickerProps {
  episode: RecoveryEpisode;
  selectedTag: EpisodeTag | null;
  /** Returns whether the change was saved. */
  onToggle: (tag: EpisodeTag) => boolean;
}

/** One line of tags. Once one is chosen, only that one remains. */
export function TagPicker({ episode, selectedTag, onToggle }: TagPickerProps) {
  const { t, formatTime } = useLocalizer();
  const [hasFailed, setHasFailed] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const tags = selectedTag ? [selectedTag] : EPISODE_TAGS;
  const time = formatTime(getEpisodeStartTime(episode));
  const hint = t(selectedTag ? 'annotations.removeTagHint' : 'annotations.addTagHint', { time });

  function toggleTag(tag: EpisodeTag): void {
    setHasFailed(!onToggle(tag));
    // The chosen tag moves to the start of the line.
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }

  return (
    <>
      {selectedTag === null && (
        <AppText
          aria-hidden
          variant="caption"
          weight="semibold"
          color="textMuted"
          style={styles.caption}
        >
          {t('annotations.addTag')}
        </AppText>
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        style={styles.scrollView}
        contentContainerStyle={styles.tags}
      >
        {tags.map((tag) => (
          <TagButton
            key={tag}
            tag={tag}
            hint={hint}
            isSelected={tag === selectedTag}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ScrollView>
      {hasFailed && (
        <View style={styles.failure}>
          <ActionMessage text={t('annotations.saveFailed')} isFailure />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.xs },
  // It reaches the edges of the card, where all seven tags fit on most phones.
  scrollView: { marginHorizontal: -spacing.md },
  tags: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xxs },
  failure: { paddingBottom: spacing.sm },
});
