interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({label, isOn, onChange}: SwitchRowProps) {
  return (
    <button role="switch" aria-checked={isOn} className="row" onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}
