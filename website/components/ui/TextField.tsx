import { useId, type ComponentProps, type ReactNode } from 'react';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  error?: Error | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const errorId = useId();
  return (
    <div className="grid gap-2">
      <label className="grid gap-2">
        <span className="caps">{label}</span>
        <input
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          className="min-h-13 w-full rounded-control border bg-surface px-4 placeholder:text-muted focus-visible:-outline-offset-2 aria-invalid:border-danger aria-invalid:outline-danger"
          {...props}
        />
      </label>
      <ErrorText id={errorId} error={error} />
    </div>
  );
}
