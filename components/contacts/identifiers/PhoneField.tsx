import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function PhoneField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label="Mobile number"
      hint="From another country? Start with + and its code."
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="send"
      {...props}
    />
  );
}
