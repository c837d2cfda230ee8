import { createHmac, webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { Refusal } from '@sesafar/contract';
import { SECOND_MS } from '@sesafar/rules';
import type { Settings } from '../../settings';

const ACCESS_TOKEN_LIFE = '15 minutes';
const ALGORITHM = 'HS256';

/** `purpose` keeps a hash made for one use from passing for another. */
export function keyedHash({ tokenSecret }: Settings, purpose: string, value: string): string {
  return createHmac('sha256', tokenSecret).update(`${purpose}:${value}`).digest('base64url');
}

const keys = new WeakMap<Settings, Promise<webcrypto.CryptoKey>>();

// Given raw bytes, jose would import the key again for every request.
function signingKey(settings: Settings): Promise<webcrypto.CryptoKey> {
  const key =
    keys.get(settings) ??
    webcrypto.subtle.importKey('raw', Buffer.from(settings.tokenSecret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  keys.set(settings, key);
  return key;
}

export async function signAccessToken(settings: Settings, session: { id: string; userId: string }): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFE)
    .sign(await signingKey(settings));
}

export async function readAccessToken(
  settings: Settings,
  token: unknown,
): Promise<{ sessionId: string; tokenExpiresAt: number }> {
  if (typeof token !== 'string') throw new Refusal('unauthorized');
  const options = { algorithms: [ALGORITHM], requiredClaims: ['sid', 'exp'] };
  const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, await signingKey(settings), options).catch(
    () => {
      throw new Refusal('unauthorized');
    },
  );
  return { sessionId: payload.sid, tokenExpiresAt: payload.exp * SECOND_MS };
}
