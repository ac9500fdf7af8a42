import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BORDER_WIDTH,
  radius,
  SOFT_SHADOW,
  space,
  TARGET_SIZE,
  themedStyles,
  useScheme,
} from '@/src/theme';
import type { ChoiceProps } from './ChoiceGroup';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segmented<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  // A shadow does not show on a dark ground.
  const chosen = [styles.chosen, useScheme() === 'dark' && styles.ringed];
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && chosen]}>
              <Text variant="smallStrong" tone={isChosen ? 'text' : 'muted'} centered>
                {choice.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  target: { flex: 1, minHeight: TARGET_SIZE, paddingVertical: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.small },
  chosen: { backgroundColor: colors.surface, boxShadow: SOFT_SHADOW },
  ringed: {
    padding: space.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.muted,
  },
}));
