import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  fonts,
  radius,
  space,
  themedStyles,
  usePalette,
} from '@/src/theme';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For fields whose placeholder says it all. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: Error | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const [isFocused, setFocused] = useState(false);

  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row
        gap="sm"
        style={[
          styles.box,
          !trailing && styles.padded,
          isFocused && styles.focused,
          error && styles.refused,
        ]}
      >
        {Icon && <Icon color={colors.muted} size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </Row>
      <ErrorText error={error} />
      {hint && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: space.lg,
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { paddingRight: space.lg },
  focused: { borderColor: colors.accent },
  refused: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
