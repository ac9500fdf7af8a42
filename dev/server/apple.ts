import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { MINUTE_MS, type AppleProof, type Clock } from '@lamppost/core';
import {
  APPLE_ORIGIN,
  createAppleGateway,
  type AppleGateway,
} from '@lamppost/server/platform/apple';
import Fastify from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { AppleAccount } from '../protocol';

/** Apple's sign-in service on loopback, which the server's real gateway talks to. */
export interface AppleStandIn {
  gateway: AppleGateway;
  /** What the system's sheet hands the app. `claims` override those of the identity token. */
  authorize: (account: AppleAccount, nonce: string, claims?: JWTPayload) => Promise<AppleProof>;
  /** Signs as Apple, such as for a server notification. */
  sign: (claims: JWTPayload) => Promise<string>;
  state: { down: boolean; revokedSubjects: string[] };
  stop: () => Promise<void>;
}

const APP = { bundleId: 'app.lamppost.dev', teamId: 'DEVTEAM000', keyId: 'DEVKEY0000' };

const appleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export async function startApple(clock: Clock): Promise<AppleStandIn> {
  const state: AppleStandIn['state'] = { down: false, revokedSubjects: [] };
  const codes = new Map<string, { subject: string; expiresAt: number }>();
  const subjectByRefreshToken = new Map<string, string>();

  function sign(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(clock.now() / 1000);
    return new SignJWT({ iss: APPLE_ORIGIN, aud: APP.bundleId, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
      .sign(appleKey.privateKey);
  }

  async function readForm(body: unknown): Promise<Record<string, string | undefined>> {
    const form = Object.fromEntries(new URLSearchParams(body as string));
    await jwtVerify(form.client_secret ?? '', teamKey.publicKey, {
      issuer: APP.teamId,
      subject: form.client_id,
      audience: APPLE_ORIGIN,
      currentDate: new Date(clock.now()),
    });
    return form;
  }

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, text, done) => done(null, text),
  );
  app.addHook('onRequest', (_request, _reply, done) =>
    done(state.down ? new Error('Apple is down') : undefined),
  );

  app.get('/auth/keys', () => ({
    keys: [{ ...appleKey.publicKey.export({ format: 'jwk' }), kid: 'apple', alg: 'RS256' }],
  }));
  app.post('/auth/token', async ({ body }, reply) => {
    const { code = '' } = await readForm(body);
    const grant = codes.get(code);
    codes.delete(code);
    if (!grant || grant.expiresAt < clock.now())
      return reply.code(400).send({ error: 'invalid_grant' });
    const refreshToken = `refresh-${randomUUID()}`;
    subjectByRefreshToken.set(refreshToken, grant.subject);
    return { refresh_token: refreshToken, id_token: await sign({ sub: grant.subject }) };
  });
  app.post('/auth/revoke', async ({ body }) => {
    const { token = '' } = await readForm(body);
    const subject = subjectByRefreshToken.get(token);
    if (subject) state.revokedSubjects.push(subject);
    return '';
  });

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const privateKey = teamKey.privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();

  return {
    gateway: createAppleGateway(origin, { ...APP, privateKey }, clock),
    sign,
    state,
    stop: () => app.close(),

    async authorize({ subject, email }, nonce, claims = {}) {
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, { subject, expiresAt: clock.now() + 5 * MINUTE_MS });
      const identityToken = await sign({
        sub: subject,
        nonce,
        email,
        email_verified: 'true',
        ...claims,
      });
      return { identityToken, authorizationCode };
    },
  };
}
