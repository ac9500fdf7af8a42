import { linksApi, notFound } from '@lamppost/core';
import { serve, type Feature } from '../platform/feature';

// A link that was copied from the browser has gained the website's trailing slash.
const APP_PATHS = ['/sign-in', '/runner'].flatMap((path) => [path, `${path}/`]);

/** Android takes only upper-case pairs with colons, while apksigner prints bare lower-case hex. */
function tidyFingerprint(given: string): string {
  return given
    .toUpperCase()
    .replaceAll(':', '')
    .replace(/..(?!$)/g, '$&:');
}

export const linksFeature: Feature = {
  endpoints: [
    serve(linksApi.ios, ({ config: { APPLE_TEAM_ID, IOS_BUNDLE_ID } }) => {
      if (!APPLE_TEAM_ID || !IOS_BUNDLE_ID) throw notFound('page');
      const appIDs = [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`];
      const components = APP_PATHS.map((path) => ({ '/': path }));
      return { applinks: { details: [{ appIDs, components }] } };
    }),

    // On Android, the app's own manifest names the paths.
    serve(linksApi.android, ({ config: { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } }) => {
      if (!ANDROID_PACKAGE || ANDROID_CERT_SHA256.length === 0) throw notFound('page');
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(tidyFingerprint),
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    }),
  ],
};
