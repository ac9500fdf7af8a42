import type { ReactNode } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ActionProps {
  onClick: () => unknown;
  isMain?: boolean;
  isOn?: boolean;
  disabled?: boolean;
  title?: string;
  children: ReactNode;
}

export function Action({ onClick, isMain, isOn, ...button }: ActionProps): ReactNode {
  return (
    <button
      type="button"
      className={isMain ? 'main' : undefined}
      aria-pressed={isOn}
      onClick={() => void onClick()}
      {...button}
    />
  );
}

interface SettingProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: SettingProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SettingProps<Value> & { options: Record<Value, string> }): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
