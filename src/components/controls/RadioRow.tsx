import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface RadioRowProps extends Omit<ListRowProps, 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  const indicator = isSelected ? (
    <Icon name="radio-button-on" size={24} color="accent" />
  ) : (
    <Icon name="radio-button-off" size={24} color="textMuted" />
  );
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      accessibilityHint={rowProps.subtitle}
      onPress={onSelect}
    >
      <ListRow {...rowProps} leading={indicator} />
    </Touchable>
  );
}
