import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFriendsBadge } from '@/src/friends/contacts/useFriendsBadge';
import { BORDER_WIDTH, space, themedStyles, usePalette } from '@/src/theme';

const TABS = [
  { name: 'index', label: 'Map', Icon: MapIcon },
  { name: 'feed', label: 'Feed', Icon: Newspaper },
  { name: 'friends', label: 'Friends', Icon: UsersRound },
  { name: 'profile', label: 'Profile', Icon: CircleUserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const friendsBadge = useFriendsBadge();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      {TABS.map(({ name, label, Icon }) => {
        const isShown = state.routes[state.index]?.name === name;
        const tone = isShown ? 'accent' : 'muted';
        const badge = name === 'friends' ? friendsBadge : 0;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isShown}
            aria-label={badge > 0 ? `${label}, ${badge} new` : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon color={colors[tone]} size={24} />
            <Text
              variant="smallStrong"
              tone={tone}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={badge} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm + 2, paddingBottom: space.xs },
  label: { fontSize: 12, lineHeight: 16 },
  badge: { position: 'absolute', top: space.xs, left: '56%' },
}));
