import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { shownData } from '@/components/ui/QueryStates';
import { useLeaderboard } from '@/src/stations/useStation';
import { space } from '@/src/theme';
import { LeaderboardRow } from './LeaderboardRow';

interface LeaderboardListProps {
  stationId: string;
  weekKey: string;
  header: ReactNode;
  empty: ReactNode;
}

/** The runner's own row is pinned under the list while it is out of view. */
export function LeaderboardList({
  stationId,
  weekKey,
  header,
  empty,
}: LeaderboardListProps): ReactNode {
  const board = useLeaderboard(stationId, weekKey);
  const own = shownData(board)?.pages[0]?.own;
  const [ranksInView, setRanksInView] = useState<number[]>();

  return (
    <>
      <PagedList
        query={board}
        keyOf={(row) => String(row.rank)}
        renderItem={(row) => <LeaderboardRow row={row} />}
        onVisibleItems={(rows) => setRanksInView(rows.map((row) => row.rank))}
        header={header}
        empty={empty}
      />
      {own && ranksInView?.includes(own.rank) === false && (
        <View role="region" aria-label="Your place" style={styles.pinned}>
          <CardSlice isFirst={false} isLast>
            <LeaderboardRow row={own} />
          </CardSlice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
