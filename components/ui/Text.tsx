import type { Palette } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, usePalette } from '@/src/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...props }: TextProps): ReactNode {
  const color = usePalette()[tone ?? (variant === 'label' ? 'muted' : 'text')];
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      // Headings and figures are large already, and would break apart at twice their size.
      maxFontSizeMultiplier={(typeScale[variant].fontSize ?? 0) > 20 ? 1.3 : 2}
      style={[typeScale[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
