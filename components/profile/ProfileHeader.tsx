import {
  formatNumber,
  inSentence,
  NO_VALUE,
  type Runner,
  type RunnerProfile,
} from '@lamppost/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Figure } from '@/components/ui/Stat';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { FollowList } from '@/src/friends/following/keys';
import { showToast } from '@/src/store/toastStore';
import { radius, space, themedStyles, usePalette } from '@/src/theme';

/** One's own name and photo are known before the rest has loaded, and offline. */
type Shown = Runner & Partial<RunnerProfile>;

function FollowCount({ runner, list }: { runner: Shown; list: FollowList }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const [label, count] =
    list === 'followers'
      ? ['Followers', runner.followerCount]
      : ['Following', runner.followingCount];
  const value = count === undefined ? NO_VALUE : formatNumber(count);
  const isLocked = runner.showsLists === false;
  const Mark = isLocked ? Lock : ChevronRight;

  function open(): void {
    if (isLocked) showToast(`${inSentence(runner.displayName)} shows this list only to followers.`);
    else router.push(`/runners/${runner.id}/${list}`);
  }

  return (
    <Tappable aria-label={`${label}: ${value}`} onPress={open} style={styles.count}>
      <Text variant="label">{label}</Text>
      <Row gap="xs">
        <Column fill>
          <Figure value={value} />
        </Column>
        <Mark color={colors.muted} size={16} />
      </Row>
    </Tappable>
  );
}

interface ProfileHeaderProps {
  runner: Shown;
  notes: string[];
  /** The profile's main button. */
  children: ReactNode;
}

export function ProfileHeader({ runner, notes, children }: ProfileHeaderProps): ReactNode {
  return (
    <Card>
      <Row gap="lg">
        <Avatar runner={runner} size={64} />
        <Column fill>
          <Text variant="heading">{runner.displayName}</Text>
          {notes.map((note) => (
            <Text key={note} variant="small" tone="muted">
              {note}
            </Text>
          ))}
        </Column>
      </Row>
      <Row gap="sm">
        <FollowCount runner={runner} list="followers" />
        <FollowCount runner={runner} list="following" />
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
