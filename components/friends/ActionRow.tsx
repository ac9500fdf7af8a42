import type { Runner } from '@lamppost/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { openProfile, RunnerRow } from '@/components/ui/RunnerRow';
import { useAccount } from '@/src/store/accountStore';
import { space } from '@/src/theme';

const WIDTH_FOR_BUTTON = 310;
const WIDTH_FOR_BUTTON_AND_CROSS = 360;

interface ActionRowProps {
  runner: Runner;
  detail?: ReactNode;
  button: ReactNode;
  cross?: { label: string; onPress: () => unknown };
}

/** A runner with a button, which moves below the name where it would leave that no room. */
export function ActionRow({ runner, detail, button, cross }: ActionRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fitsBeside = width / fontScale >= (cross ? WIDTH_FOR_BUTTON_AND_CROSS : WIDTH_FOR_BUTTON);
  // Onboarding shows matches too, but no profile opens before it is done.
  const opensProfile = useAccount().standing === 'active';
  return (
    <View role="group" aria-label={runner.displayName}>
      <RunnerRow
        runner={runner}
        detail={detail}
        onPress={opensProfile ? () => openProfile(runner.id) : undefined}
        trailing={
          <View style={styles.beside}>
            {fitsBeside && button}
            {cross && <IconButton icon={X} variant="bare" style={styles.cross} {...cross} />}
          </View>
        }
      />
      {!fitsBeside && <View style={styles.below}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  cross: { marginRight: -space.md },
  below: { alignItems: 'flex-start', marginLeft: 52, marginTop: -space.sm, marginBottom: space.md },
});
