import { useTranslation } from 'react-i18next';
import { EventRow } from '~/components/events/EventRow';
import { Touchable } from '~/components/primitives/Touchable';
import { getSpokenEventLabel, type EventRowView } from '~/features/log/eventPresentation';
import { FoldedEntryRow } from './FoldedEntryRow';

interface TagDisclosureProps {
  entry: EventRowView;
  isFolded: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The row of a brief crossing, as the button that shows its tags. */
export function TagDisclosure({ entry, isFolded, isExpanded, onToggle }: TagDisclosureProps) {
  const { t } = useTranslation();
  const Row = isFolded ? FoldedEntryRow : EventRow;
  return (
    <Touchable
      aria-label={getSpokenEventLabel(entry)}
      aria-expanded={isExpanded}
      accessibilityHint={t('annotations.showTagsHint')}
      onPress={onToggle}
    >
      <Row event={entry} actionIcon={isExpanded ? 'pricetag' : 'pricetag-outline'} />
    </Touchable>
  );
}
