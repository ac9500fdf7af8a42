import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { NameForm } from '@/src/account/useNameForm';
import { AvatarEditor } from './AvatarEditor';

export function NameAndPhoto({ form }: { form: NameForm }): ReactNode {
  return (
    <>
      <AvatarEditor displayName={form.name} />
      <TextField
        label="Your name"
        hint="Other runners see it on leaderboards and in the feed."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.name}
        onChangeText={form.setName}
        onSubmitEditing={form.save}
        error={form.error}
      />
    </>
  );
}
