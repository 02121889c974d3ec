interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly {value: Value; label: string}[];
  onChange(value: Value): void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const {label, value, options, onChange} = props;
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex]?.value ?? value)}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
