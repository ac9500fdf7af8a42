import { createPrivateKey } from 'node:crypto';
import { ApiError, SECOND_MS, type Clock } from '@lamppost/core';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

export interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface AppleGateway {
  /** The claims of an identity token or a server notification that Apple signed for our app. */
  verify: (token: string) => Promise<JWTPayload>;
  exchangeCode: (code: string) => Promise<{ subject: string | undefined; refreshToken: string }>;
  revoke: (refreshToken: string) => Promise<void>;
}

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export const refusedByApple = (): ApiError =>
  new ApiError('invalid', 'Apple couldn’t confirm that it’s you. Please try again.');

const appleIsDown = (): ApiError =>
  new ApiError('unavailable', 'We can’t reach Apple right now. Please try again in a moment.');

/** jose reports a key set that it could not fetch with its generic code, or as a timeout. */
const isBadToken = (error: unknown): boolean =>
  error instanceof errors.JOSEError &&
  error.code !== errors.JOSEError.code &&
  error.code !== errors.JWKSTimeout.code;

export function createAppleGateway(
  origin: string,
  credentials: AppleCredentials,
  clock: Clock,
): AppleGateway {
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin));
  const signingKey = createPrivateKey(credentials.privateKey);

  function signClientSecret(): Promise<string> {
    const nowS = Math.floor(clock.now() / SECOND_MS);
    return new SignJWT({
      iss: credentials.teamId,
      sub: credentials.bundleId,
      aud: APPLE_ORIGIN,
      iat: nowS,
      exp: nowS + 300,
    })
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .sign(signingKey);
  }

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: credentials.bundleId, client_secret: await signClientSecret() };
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(10 * SECOND_MS),
    }).catch(() => null);
    if (response?.ok) return response;
    throw response?.status === 400 ? refusedByApple() : appleIsDown();
  }

  return {
    async verify(token) {
      try {
        const { payload } = await jwtVerify(token, appleKeys, {
          algorithms: ['RS256'],
          issuer: APPLE_ORIGIN,
          audience: credentials.bundleId,
          currentDate: new Date(clock.now()),
        });
        return payload;
      } catch (error) {
        throw isBadToken(error) ? refusedByApple() : appleIsDown();
      }
    },

    async exchangeCode(code) {
      const response = await post('/auth/token', { code, grant_type: 'authorization_code' });
      const grant = grantSchema.parse(await response.json());
      return { subject: decodeJwt(grant.id_token).sub, refreshToken: grant.refresh_token };
    },

    async revoke(refreshToken) {
      await post('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
