import type { IconName } from '~/theme/icons';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ icon, title, subtitle, onPress }: LinkRowProps) {
  return (
    <Touchable aria-label={title} accessibilityHint={subtitle} onPress={onPress}>
      <ListRow
        title={title}
        titleWeight="semibold"
        subtitle={subtitle}
        leading={<IconBadge icon={icon} />}
        trailing={<Icon name="chevron-forward" color="textMuted" />}
      />
    </Touchable>
  );
}
