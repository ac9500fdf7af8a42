import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MakeCardButton } from '@/components/cards/MakeCardButton';
import { Comments } from '@/components/feed/Comments';
import { ReactionBar } from '@/components/feed/ReactionBar';
import { RunMenuButton } from '@/components/feed/RunMenuButton';
import { RunStory } from '@/components/feed/RunStory';
import { Loaded, shownData } from '@/components/ui/QueryStates';
import { goBack, Screen } from '@/components/ui/Screen';
import { useRun } from '@/src/feed/useRun';
import { useStickToEnd } from '@/src/feed/useStickToEnd';
import { space } from '@/src/theme';

export default function RunScreen(): ReactNode {
  const { id, show } = useLocalSearchParams<{ id: string; show?: 'comments' }>();
  const query = useRun(id);
  const run = shownData(query);
  const { scrollProps, stick, release } = useStickToEnd(show === 'comments');

  // Leaves only after the render that drops a half-written comment, and its guard with it.
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  return (
    <Screen
      fixed
      title="Run"
      actions={
        run && (
          <>
            {run.own && <MakeCardButton runId={run.id} />}
            <RunMenuButton run={run} onDeleted={() => setDeleted(true)} />
          </>
        )
      }
      footer={run && !isDeleted && <ReactionBar run={run} onSent={stick} />}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        <Loaded query={query}>
          {(loaded) => (
            <>
              <RunStory run={loaded} />
              <Comments run={loaded} onEarlier={release} />
            </>
          )}
        </Loaded>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
