import { useTranslation } from 'react-i18next';
import { IconBadge } from '~/components/lists/IconBadge';
import { ListRow } from '~/components/lists/ListRow';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import { BRIEF_CROSSING_STYLE } from '~/features/log/logEntries';

interface FoldRowProps {
  crossingCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Represents several brief crossings, and shows or hides them. */
export function FoldRow({ crossingCount, isExpanded, onToggle }: FoldRowProps) {
  const { t } = useTranslation();
  const title = t('log.briefCrossings', { count: crossingCount });
  const subtitle = t('log.briefCrossingsDetail');
  return (
    <Touchable
      aria-label={title}
      aria-expanded={isExpanded}
      accessibilityHint={subtitle}
      onPress={onToggle}
    >
      <ListRow
        title={title}
        titleWeight="semibold"
        subtitle={subtitle}
        leading={<IconBadge {...BRIEF_CROSSING_STYLE} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
      />
    </Touchable>
  );
}
