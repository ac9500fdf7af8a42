import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import { grantModerator } from '@lamppost/server/moderation/commands';
import { MODERATOR_EMAIL } from '../../demo/people';
import type { DevServer } from '../devServer';

/** Opens the console as the demo's moderator, by leaving a token where the console keeps its own. */
export function addConsoleRoutes({ app, ctx }: DevServer): void {
  app.get('/dev/console', async (_request, reply) => {
    await grantModerator.run(ctx, MODERATOR_EMAIL);
    const { token } = await signInVerified(ctx, MODERATOR_EMAIL);
    return reply.type('text/html').send(`<script>
      localStorage.setItem('console.token', ${JSON.stringify(token)});
      location.replace('/console/');
    </script>`);
  });
}
