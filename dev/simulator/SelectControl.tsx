interface SelectControlProps<T> {
  label: string;
  /** The values by their labels. */
  options: Record<string, T>;
  /** Without it, the control keeps its own selection, which starts at the first option. */
  value?: T;
  onChange: (value: T) => void;
}

export function SelectControl<T>({ label, options, value, onChange }: SelectControlProps<T>) {
  const optionLabels = Object.keys(options);

  function selectOption(optionLabel: string): void {
    const option = options[optionLabel];
    if (option !== undefined) onChange(option);
  }

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => selectOption(event.target.value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
