import { ApiError, DAY_MS, HOUR_MS, MINUTE_MS } from '@lamppost/core';
import type { Context } from '../platform/context';
import type { Limit } from '../platform/limits';
import type { Mail } from '../platform/mail';
import { issueCode, type CodeSlot, type IssuedCode } from './codes';

const refusal = 'We have sent this address several codes already.';

const PER_ADDRESS: Limit[] = [
  { name: 'mail-burst', points: 5, windowMs: 15 * MINUTE_MS, refusal },
  { name: 'mail-day', points: 20, windowMs: DAY_MS, refusal },
];

// Roomy enough for a running club that signs up on one Wi-Fi.
const PER_CALLER: Limit = {
  name: 'mail-caller',
  points: 200,
  windowMs: HOUR_MS,
  refusal: 'Too many codes were asked for from your network.',
};

/** Issues a code and mails it at once, so that the runner learns when mail is down. */
export async function mailCode(
  ctx: Context,
  slot: CodeSlot,
  caller: string,
  compose: (code: IssuedCode) => Omit<Mail, 'to'>,
): Promise<void> {
  await ctx.limits.charge(PER_CALLER, caller);
  for (const limit of PER_ADDRESS) await ctx.limits.charge(limit, slot.address);
  await issueCode(ctx, slot, async (code) => {
    try {
      await ctx.mailer.send({ ...compose(code), to: slot.address });
    } catch (err) {
      ctx.log.error({ err }, 'mail failed');
      for (const limit of PER_ADDRESS) await ctx.limits.refund(limit, slot.address);
      throw new ApiError(
        'unavailable',
        'We couldn’t send the e-mail. Check the address, or try again in a few minutes.',
      );
    }
  });
}
