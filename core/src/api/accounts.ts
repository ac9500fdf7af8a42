import { z } from 'zod';
import { typedText } from '../text';
import { idSchema } from './common';
import { defineRoute } from './route';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 15;

const NOT_AN_ADDRESS = 'Enter an e-mail address, like you@example.com.';

/** Takes an address as it is typed or pasted: any case, spaces, `mailto:` or `Name <address>`. */
export function tidyEmail(typed: string): string {
  const text = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .overwrite(tidyEmail)
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    NOT_AN_ADDRESS,
  );

export const codeSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS}-digit code.`);

export const displayNameSchema = typedText({ subject: 'Your name', min: 2, max: 30 });

export const FOLLOW_POLICIES = ['anyone', 'approved'] as const;
export type FollowPolicy = (typeof FOLLOW_POLICIES)[number];

export const accountSchema = z.object({
  id: idSchema,
  standing: z.enum(['onboarding', 'active', 'suspended', 'leaving']),
  email: z.string().nullable(),
  hasApple: z.boolean(),
  isModerator: z.boolean(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  privacyTrimM: z.int(),
  autoPause: z.boolean(),
  followPolicy: z.enum(FOLLOW_POLICIES).nullable().describe('Null until the runner has chosen'),
  listed: z.boolean().describe('Shown in name search, suggestions and other people’s lists'),
});
export type Account = z.infer<typeof accountSchema>;

const accountChangesSchema = z
  .object({
    displayName: displayNameSchema,
    autoPause: z.boolean(),
    followPolicy: z.enum(FOLLOW_POLICIES),
    listed: z.boolean(),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const signInSchema = z.object({ token: z.string(), account: accountSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const appleProofSchema = z.object({
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
});
export type AppleProof = z.infer<typeof appleProofSchema>;

export const accountsApi = {
  mailSignIn: defineRoute({
    method: 'POST',
    path: '/auth/email',
    summary: 'Mail a sign-in link and code. Known and unknown addresses get the same answer.',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  signInWithCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    summary: 'Spend the mailed code, and with it the link.',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: signInSchema,
  }),
  signInWithLink: defineRoute({
    method: 'POST',
    path: '/auth/link',
    summary: 'Spend the mailed link, and with it the code.',
    access: 'public',
    body: z.object({ linkToken: z.string().max(200) }),
    response: signInSchema,
  }),
  appleNonce: defineRoute({
    method: 'POST',
    path: '/auth/apple/nonce',
    summary: 'Get a single-use nonce for Apple to sign.',
    access: 'public',
    response: z.object({ nonce: z.string() }),
  }),
  signInWithApple: defineRoute({
    method: 'POST',
    path: '/auth/apple',
    summary: 'Sign in with Apple’s identity token and authorization code.',
    access: 'public',
    body: appleProofSchema,
    response: signInSchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End this sign-in. A repeat changes nothing, and gets 410 once the account is erased.',
    access: 'token',
  }),
  me: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'One’s own account.',
    access: 'account',
    response: accountSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s name or settings.',
    access: 'member',
    body: accountChangesSchema,
    response: accountSchema,
  }),
  finishOnboarding: defineRoute({
    method: 'PUT',
    path: '/me/onboarded',
    summary: 'Mark onboarding as done.',
    access: 'runner',
    response: accountSchema,
  }),
};
