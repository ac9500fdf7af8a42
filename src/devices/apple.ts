import type { AppleProof, ColorScheme } from '@lamppost/core';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  scheme: ColorScheme;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleDevice {
  /** Apple requires its own button. */
  Button: ComponentType<AppleButtonProps>;
  /** Null if the runner closes Apple's sheet. Apple gives the name only the first time. */
  authorize: (nonce: string) => Promise<{ proof: AppleProof; name: string | null } | null>;
}
