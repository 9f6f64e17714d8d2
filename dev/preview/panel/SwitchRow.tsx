interface SwitchRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ label, isChecked, onChange }: SwitchRowProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
