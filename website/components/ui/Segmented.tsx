import type { ReactNode } from 'react';

interface SegmentedProps<Value> {
  /** Read out by screen readers. */
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  return (
    <div
      role="group"
      aria-label={label}
      className="flex rounded-control bg-raised p-1 max-sm:w-full"
    >
      {choices.map((choice) => (
        <button
          key={choice.label}
          type="button"
          aria-pressed={choice.value === value}
          onClick={() => onChange(choice.value)}
          className="min-h-11 grow cursor-pointer rounded-[11px] px-5 text-sm font-bold text-muted hover:text-text aria-pressed:bg-surface aria-pressed:text-text aria-pressed:shadow-xs dark:aria-pressed:inset-ring dark:aria-pressed:inset-ring-muted"
        >
          {choice.label}
        </button>
      ))}
    </div>
  );
}
