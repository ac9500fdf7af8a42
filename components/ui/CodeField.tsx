import { CODE_DIGITS } from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '@/src/theme';
import { TextField, type TextFieldProps } from './TextField';

/** For a code that came by mail or text. It has no length limit, which would cut a pasted "123 456". */
export function CodeField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label={`${CODE_DIGITS}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.digits}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.black, fontSize: 22, letterSpacing: 6, paddingVertical: 11 },
});
