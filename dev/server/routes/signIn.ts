import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import { TEST_LOGINS } from '../../demo/people';
import type { AppleAccount } from '../../protocol';
import type { DevServer } from '../devServer';

export function addSignInRoutes({ app, ctx, apple }: DevServer): void {
  app.get('/dev/logins', () => TEST_LOGINS);
  app.post<{ Body: { email: string } }>('/dev/logins', ({ body }) =>
    signInVerified(ctx, body.email),
  );
  app.post<{ Body: { account: AppleAccount; nonce: string } }>('/dev/apple', ({ body }) =>
    apple.authorize(body.account, body.nonce),
  );
}
