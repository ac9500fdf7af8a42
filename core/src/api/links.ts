import { z } from 'zod';
import { defineRoute } from './route';

export const linksApi = {
  ios: defineRoute({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Tells iOS which of this server’s links open the app.',
    access: 'public',
    response: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ '/': z.string() })),
          }),
        ),
      }),
    }),
  }),
  android: defineRoute({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Tells Android which app may open this server’s links.',
    access: 'public',
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
