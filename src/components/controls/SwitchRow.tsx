import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Touchable } from '../primitives/Touchable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. Its text stays legible while it is disabled. */
export function SwitchRow({ value, disabled = false, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      aria-disabled={disabled}
      onPress={disabled ? undefined : () => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={value} isDisabled={disabled} />} />
    </Touchable>
  );
}
