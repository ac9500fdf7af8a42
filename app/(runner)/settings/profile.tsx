import { tidyLine } from '@lamppost/core';
import { useEffect, useState, type ReactNode } from 'react';
import { NameAndPhoto } from '@/components/account/NameAndPhoto';
import { Button } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { useNameForm } from '@/src/account/useNameForm';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useAccount } from '@/src/store/accountStore';

export default function EditProfileScreen(): ReactNode {
  const [isSaved, setSaved] = useState(false);
  const form = useNameForm(() => setSaved(true));
  useLeaveGuard(tidyLine(form.name) !== useAccount().displayName, 'Discard your new name?');
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" busy={form.isSaving} onPress={form.save} />}
    >
      <NameAndPhoto form={form} />
    </Screen>
  );
}
