export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceRowProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      {label}
      <div className="choices">
        {choices.map(choice => (
          <label key={choice.value}>
            <input
              type="radio"
              name={label}
              checked={choice.value === value}
              onChange={() => onChange(choice.value)}
            />
            {choice.label}
          </label>
        ))}
      </div>
    </div>
  );
}
