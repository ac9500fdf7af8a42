import {
  formatPhoneNumber,
  type Audience,
  type Identifier,
  type IdentifierKind,
} from '@lamppost/core';

export const KIND_LABELS: Record<IdentifierKind, string> = {
  signInEmail: 'Sign-in e-mail',
  phone: 'Phone number',
  email: 'Other e-mail',
};

export const AUDIENCE_LABELS: Record<Audience, string> = {
  anyone: 'Anyone who has it',
  contacts: 'Only people in my contacts',
  nobody: 'Nobody',
};

export function shownValue({ kind, value }: Pick<Identifier, 'kind' | 'value'>): string {
  // A number broken across lines is hard to check.
  return kind === 'phone' ? formatPhoneNumber(value).replaceAll(' ', '\u00a0') : value;
}
