import path from 'node:path';
import { z } from 'zod';

const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .prefault('');
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const folder = z.string('must name a folder').transform((given) => path.resolve(given));

const WEAK_SECRET = 'must be 32 or more random characters: try `openssl rand -base64 32`';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  PUBLIC_URL: webUrl.transform((url) => new URL(url).origin),
  SERVER_SECRET: z
    .string(WEAK_SECRET)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 12, WEAK_SECRET),
  DATA_DIR: folder,
  LEDGER_DIR: folder,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: list.pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
    ),
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMS_GATEWAY_URL: webUrl.optional(),
  SMS_COUNTRIES: list.transform((countries) => countries.map((code) => code.toUpperCase())),
  SMS_DAILY_LIMIT: z.coerce.number('must be a number').int().positive().default(1000),
  IOS_BUNDLE_ID: z.string().optional(),
  IOS_INSTALL_URL: webUrl.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .transform((key) => key.replaceAll('\\n', '\n'))
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list,
  ANDROID_INSTALL_URL: webUrl.optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  FFPROBE_PATH: z.string().default('ffprobe'),
});

export type Config = z.output<typeof settingsSchema>;
export type Settings = Partial<Record<keyof Config, string>>;

const NEEDED_WITH: Partial<Record<keyof Config, (keyof Config)[]>> = {
  SMS_GATEWAY_URL: ['SMS_COUNTRIES'],
  APPLE_KEY_ID: ['APPLE_PRIVATE_KEY'],
  APPLE_PRIVATE_KEY: ['APPLE_KEY_ID', 'APPLE_TEAM_ID', 'IOS_BUNDLE_ID'],
};

/** A fault that the operator can mend. Its message is all they need, so it prints without a stack. */
export class SetupError extends Error {}

export function readConfig(environment: Settings): Config {
  const given: Settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => Boolean(value)),
  );
  const parsed = settingsSchema.safeParse(given);
  const problems = [
    ...(parsed.error?.issues ?? []).map((issue) => `${String(issue.path[0])} ${issue.message}`),
    ...Object.entries(NEEDED_WITH)
      .filter(([name]) => name in given)
      .flatMap(([name, needed]) =>
        needed
          .filter((other) => !(other in given))
          .map((other) => `${other} must be set with ${name}`),
      ),
  ];
  if (!parsed.success || problems.length > 0) throw new SetupError(problems.join('\n'));
  return parsed.data;
}
