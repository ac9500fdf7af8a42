import { operationsApi } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';
import { checkHealth } from './health';

export const operationsFeature: Feature = {
  endpoints: [
    serve(operationsApi.about, ({ config, apple, sms }) => ({
      operatorEmail: config.OPERATOR_EMAIL,
      installUrls: {
        ios: config.IOS_INSTALL_URL ?? null,
        android: config.ANDROID_INSTALL_URL ?? null,
      },
      offers: { apple: apple !== null, phoneNumbers: sms !== null },
    })),
    serve(operationsApi.health, checkHealth, { metered: false }),
  ],
};
