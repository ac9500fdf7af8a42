import { formatNumber, MAX_COMMENT_CHARACTERS, type RunView } from '@lamppost/core';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCheer } from '@/src/feed/useCheer';
import { useCommentDraft } from '@/src/feed/useCommentDraft';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { space } from '@/src/theme';

function CheerButton({ run }: { run: RunView }): ReactNode {
  const { cheered, toggle } = useCheer(run);
  return (
    <Button
      icon={PartyPopper}
      label={cheered ? 'Cheered' : 'Cheer'}
      variant={cheered ? 'outline' : 'primary'}
      onPress={toggle}
    />
  );
}

/** The foot of a run's screen. The cheer button gives its room to a comment that is being written. */
export function ReactionBar({ run, onSent }: { run: RunView; onSent: () => void }): ReactNode {
  const draft = useCommentDraft(run.id, onSent);
  const isWriting = draft.characters > 0;
  useLeaveGuard(isWriting, 'Discard your comment?');

  return (
    <Row gap="sm">
      <Column fill gap="xs">
        <TextField
          label="Comment"
          hideLabel
          placeholder="Comment"
          multiline
          numberOfLines={isWriting ? 3 : 1}
          value={draft.text}
          onChangeText={draft.setText}
          error={draft.error}
          trailing={
            isWriting && (
              <IconButton
                icon={SendHorizontal}
                label="Send"
                variant="primary"
                disabled={draft.isSending}
                onPress={draft.send}
                style={styles.send}
              />
            )
          }
        />
        {isWriting && (
          <Text
            variant="small"
            tone={draft.characters > MAX_COMMENT_CHARACTERS ? 'danger' : 'muted'}
            style={styles.count}
          >
            {formatNumber(draft.characters)} / {MAX_COMMENT_CHARACTERS}
          </Text>
        )}
      </Column>
      {!isWriting && <CheerButton run={run} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  send: { alignSelf: 'flex-end', margin: space.xs },
  count: { textAlign: 'right' },
});
