import { ApiError, CODE_LIFETIME_MINUTES, countryOfNumber, DAY_MS } from '@lamppost/core';
import { issueCode, type CodeSlot } from '../../accounts/codes';
import type { Context } from '../../platform/context';
import type { Limit } from '../../platform/limits';

const PER_NUMBER: Limit = {
  name: 'text-number',
  points: 5,
  windowMs: DAY_MS,
  refusal: 'We have texted this number several codes already.',
};

// Roomy enough for a running club that signs up on one Wi-Fi.
const PER_CALLER: Limit = {
  name: 'text-caller',
  points: 150,
  windowMs: DAY_MS,
  refusal: 'Too many codes were asked for from your network.',
};

const perServer = (ctx: Context): Limit => ({
  name: 'text-server',
  points: ctx.config.SMS_DAILY_LIMIT,
  windowMs: DAY_MS,
  refusal: 'We can’t send any more texts today.',
});

/** Issues a code and texts it at once, so that the runner learns when the gateway is down. */
export async function textCode(ctx: Context, slot: CodeSlot, caller: string): Promise<void> {
  const { sms } = ctx;
  if (!sms) throw new ApiError('notFound', 'Phone numbers aren’t offered here.');
  if (!ctx.config.SMS_COUNTRIES.includes(countryOfNumber(slot.address) ?? '')) {
    throw new ApiError('invalid', 'We can’t text numbers in that country yet.', { field: 'value' });
  }

  // Narrowest first, so that one caller's refused tries use up nothing of everyone's.
  const charges: [Limit, string][] = [
    [PER_NUMBER, slot.address],
    [PER_CALLER, caller],
    [perServer(ctx), 'everyone'],
  ];
  for (const [limit, subject] of charges) await ctx.limits.charge(limit, subject);

  await issueCode(ctx, slot, async ({ digits }) => {
    try {
      // Plain ASCII, which every network delivers as a single text.
      await sms.send(
        slot.address,
        `${digits} is your Lamppost code. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      );
    } catch (err) {
      ctx.log.error({ err }, 'text failed');
      for (const [limit, subject] of charges) await ctx.limits.refund(limit, subject);
      throw new ApiError('unavailable', 'We couldn’t send the text. Try again in a few minutes.');
    }
  });
}
