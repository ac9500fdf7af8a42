import type { RunComment } from '@lamppost/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RunnerRow } from '@/components/ui/RunnerRow';
import { Text } from '@/components/ui/Text';
import { describeAge } from '@/src/feed/when';
import { space } from '@/src/theme';

interface CommentRowProps {
  comment: RunComment;
  now: number;
  onMenu: () => unknown;
}

export function CommentRow({ comment, now, onMenu }: CommentRowProps): ReactNode {
  return (
    <View role="article" aria-label={`Comment by ${comment.author.displayName}`}>
      <RunnerRow
        runner={comment.author}
        detail={describeAge(comment.createdAt, now)}
        trailing={
          <IconButton
            icon={Ellipsis}
            label="Comment options"
            variant="bare"
            onPress={onMenu}
            style={styles.menu}
          />
        }
      />
      <Text style={styles.text}>{comment.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -space.md },
  text: { marginTop: -space.xs, marginBottom: space.md },
});
