import { useId, type ReactNode } from 'react';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoicesProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const name = useId();
  return (
    <fieldset className="grid gap-2">
      <legend className="caps mb-2">{label}</legend>
      {choices.map((choice) => (
        <label
          key={choice.label}
          className="flex min-h-11 cursor-pointer items-center gap-3 rounded-control border bg-surface px-4 py-3 has-checked:border-text"
        >
          <input
            type="radio"
            name={name}
            checked={choice.value === value}
            onChange={() => onChange(choice.value)}
            className="size-5 shrink-0 accent-accent"
          />
          <span className="grid">
            <span className="font-bold">{choice.label}</span>
            {choice.detail && <span className="text-sm text-muted">{choice.detail}</span>}
          </span>
        </label>
      ))}
    </fieldset>
  );
}
