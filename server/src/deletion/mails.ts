import { tz } from '@date-fns/tz';
import { CODE_LIFETIME_MINUTES, deletionReference } from '@lamppost/core';
import { format } from 'date-fns/format';
import type { IssuedCode } from '../accounts/codes';
import type { Config } from '../platform/config';
import type { Mail } from '../platform/mail';
import type { Deletion } from './deletions';

type Letter = Omit<Mail, 'to'>;

const inUtc = (at: number, pattern: string): string => format(at, pattern, { in: tz('UTC') });

const howToAsk = (config: Config, deletion: { id: string }): string =>
  `Questions? Write to ${config.OPERATOR_EMAIL} and quote ${deletionReference(deletion.id)}.`;

export const codeMail = ({ digits }: IssuedCode): Letter => ({
  subject: 'Confirm that you want to delete your Lamppost account',
  paragraphs: ['Someone asked to delete the Lamppost account of this address.'],
  code: { lead: 'If it was you, type this code to confirm:', digits },
  footnote: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it. If you didn’t ask for it, ignore this e-mail, and nothing is deleted.`,
});

export function dateMail(config: Config, deletion: Deletion, wayIn: string): Letter {
  const day = inUtc(deletion.dueAt, 'MMMM d, y');
  return {
    subject: `Your Lamppost account will be erased on ${day}`,
    paragraphs: [
      `Your account is now hidden from other runners and signed out everywhere. We will erase it for good on ${day} at ${inUtc(deletion.dueAt, 'HH:mm')} UTC.`,
      `Changed your mind? Before then, open the Lamppost app, sign in with ${wayIn}, and tap “Keep my account”. Signing in alone cancels nothing.`,
      'Until then, you can also download your data there, or erase the account right away.',
    ],
    footnote: howToAsk(config, deletion),
  };
}

export const noAccountMail: Letter = {
  subject: 'No Lamppost account uses this address',
  paragraphs: [
    'You asked us to delete the account of this address, but none signs in with it, so nothing was deleted.',
    'If you signed in with another address, ask again with that one. If you chose “Hide My Email” with Apple, use the address that Apple made for Lamppost, or delete your account in the app’s settings.',
  ],
};

export const erasedMail = (config: Config, deletion: { id: string }): Letter => ({
  subject: 'Your Lamppost account is erased',
  paragraphs: [
    'We have erased your account with its runs, photos, cheers, comments and follows. Any stations that you founded stay, without your name.',
    'This is our last e-mail: with it, we forget your address too. You are welcome to start afresh at any time.',
  ],
  footnote: howToAsk(config, deletion),
});
