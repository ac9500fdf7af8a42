import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { NameAndPhoto } from '@/components/account/NameAndPhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNameForm } from '@/src/account/useNameForm';
import { useSignOut } from '@/src/account/useSignOut';
import type { StepProps } from './step';

export function NameStep({ onDone }: StepProps): ReactNode {
  const form = useNameForm(onDone);
  const signOut = useSignOut();
  return (
    <Screen
      onBack={signOut.mutate}
      footer={<Button label="Continue" busy={form.isSaving} onPress={form.save} />}
    >
      <Text variant="title">What do runners call you?</Text>
      <NameAndPhoto form={form} />
      <Section label="Units">
        <Card variant="rows">
          <ListRow icon={Ruler} title="Kilometers" detail="Pace shows in minutes per km." />
        </Card>
      </Section>
      <Button
        label="Delete this account"
        variant="link"
        size="small"
        onPress={() => router.push('/delete-account')}
      />
    </Screen>
  );
}
