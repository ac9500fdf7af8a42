import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { NameForm } from '@/src/account/useNameForm';

export function StationNameField({ form, hint }: { form: NameForm; hint: string }): ReactNode {
  return (
    <TextField
      label="Station name"
      placeholder="A corner, park or landmark"
      autoCapitalize="words"
      returnKeyType="done"
      value={form.name}
      onChangeText={form.setName}
      hint={hint}
      error={form.error}
    />
  );
}
