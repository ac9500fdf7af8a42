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
  // A number never breaks across lines, and a long address breaks before its @.
  return kind === 'phone'
    ? formatPhoneNumber(value).replaceAll(' ', '\u00a0')
    : value.replace('@', '\u200b@');
}
