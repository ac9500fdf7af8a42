import { operationsApi } from '@lamppost/core';
import { offersVideoCards } from '../cards/availability';
import { serve, type Feature } from '../platform/feature';
import { checkHealth } from './health';

export const operationsFeature: Feature = {
  endpoints: [
    serve(operationsApi.about, async (ctx) => ({
      operatorEmail: ctx.config.OPERATOR_EMAIL,
      installUrls: {
        ios: ctx.config.IOS_INSTALL_URL ?? null,
        android: ctx.config.ANDROID_INSTALL_URL ?? null,
      },
      offers: {
        apple: ctx.apple !== null,
        phoneNumbers: ctx.sms !== null,
        videoCards: await offersVideoCards(ctx),
      },
    })),
    serve(operationsApi.health, checkHealth, { metered: false }),
  ],
};
