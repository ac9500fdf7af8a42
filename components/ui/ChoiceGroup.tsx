import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { BORDER_WIDTH, radius, space, themedStyles, usePalette } from '@/src/theme';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** Read out by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const Mark = isChosen ? CircleDot : Circle;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <ListRow
              title={choice.label}
              detail={choice.detail}
              leading={
                <Mark
                  color={isChosen ? colors.accent : colors.muted}
                  size={22}
                  strokeWidth={isChosen ? 2.75 : 2}
                />
              }
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    paddingHorizontal: space.lg,
    paddingVertical: 2,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.text },
}));
