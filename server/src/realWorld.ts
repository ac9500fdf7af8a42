import { systemClock } from '@lamppost/core';
import { APPLE_ORIGIN, createAppleGateway, type AppleGateway } from './platform/apple';
import { SetupError, type Config } from './platform/config';
import type { World } from './platform/context';
import { createSmtpMailer } from './platform/mail';
import { createKannelSender } from './platform/sms';

function connectApple(config: Config): AppleGateway | null {
  const {
    IOS_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = config;
  if (!bundleId || !teamId || !keyId || !privateKey) return null;
  try {
    return createAppleGateway(APPLE_ORIGIN, { bundleId, teamId, keyId, privateKey }, systemClock);
  } catch {
    throw new SetupError('APPLE_PRIVATE_KEY must be the text of Apple’s .p8 key file');
  }
}

export function realWorld(config: Config): World {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    sms: config.SMS_GATEWAY_URL ? createKannelSender(config.SMS_GATEWAY_URL) : null,
    apple: connectApple(config),
    logStream: process.stdout,
    workerEntry: new URL('worker.js', import.meta.url),
  };
}
