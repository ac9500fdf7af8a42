import { ApiError, type TargetRef } from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { COMMON_REASONS, OTHER_REASON } from '@/src/moderation/reasons';
import { useReportForm } from '@/src/moderation/useReportForm';
import { ReportSent } from './ReportSent';

const QUESTION = 'What’s wrong?';

export function ReportForm({ target }: { target: TargetRef }): ReactNode {
  const { choice, choose, typed, setTyped, sending } = useReportForm(target);
  if (sending.isSuccess) return <ReportSent type={target.type} />;

  const { error } = sending;
  const isAboutText = error instanceof ApiError && error.details.field === 'reason';
  const reasons = [...COMMON_REASONS[target.type], OTHER_REASON];

  return (
    <Screen
      title={`Report ${target.type}`}
      footer={
        <>
          {choice === OTHER_REASON && (
            <TextField
              autoFocus
              multiline
              label="Your reason"
              placeholder="Tell us what happened"
              value={typed}
              onChangeText={setTyped}
              style={styles.field}
              error={isAboutText ? error : null}
            />
          )}
          {!isAboutText && <ErrorText error={error} />}
          <Button label="Send report" busy={sending.isPending} onPress={() => sending.mutate()} />
        </>
      }
    >
      <Text tone="muted">Only moderators see your report, and that it came from you.</Text>
      <Section label={QUESTION}>
        <ChoiceGroup
          label={QUESTION}
          choices={reasons.map((reason) => ({ value: reason, label: reason }))}
          value={choice}
          onChange={choose}
        />
      </Section>
    </Screen>
  );
}

// The field stands in the footer, above the keyboard, so it must not grow without end.
const styles = StyleSheet.create({ field: { maxHeight: 112 } });
