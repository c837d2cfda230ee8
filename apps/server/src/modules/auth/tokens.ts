import { createHmac, webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { Refusal } from '@sesafar/contract';
import { SECOND_MS } from '@sesafar/rules';
import type { Settings } from '../../settings';

const ACCESS_TOKEN_LIFE = '15 minutes';
const ALGORITHM = 'HS256';
const TOKENS_REMEMBERED = 10_000;

/** `purpose` keeps a hash made for one use from passing for another. */
export function keyedHash({ tokenSecret }: Settings, purpose: string, value: string): string {
  return createHmac('sha256', tokenSecret).update(`${purpose}:${value}`).digest('base64url');
}

export const hashRefreshToken = (settings: Settings, token: string): string => keyedHash(settings, 'refresh', token);

type Claims = { sessionId: string; tokenExpiresAt: number };

interface Keyring {
  /** Given raw bytes, jose would import the key again for every token. */
  key: Promise<webcrypto.CryptoKey>;
  /** A device sends one token for 15 minutes, and checking its signature costs more than most requests. */
  verified: LRUCache<string, Claims>;
}

function createKeyring({ tokenSecret }: Settings): Keyring {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = webcrypto.subtle.importKey('raw', Buffer.from(tokenSecret), hmac, false, ['sign', 'verify']);
  async function verify(token: string): Promise<Claims> {
    const options = { algorithms: [ALGORITHM], requiredClaims: ['sid', 'exp'] };
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, await key, options);
    return { sessionId: payload.sid, tokenExpiresAt: payload.exp * SECOND_MS };
  }
  return { key, verified: new LRUCache({ max: TOKENS_REMEMBERED, fetchMethod: verify, ignoreFetchAbort: true }) };
}

const keyrings = new WeakMap<Settings, Keyring>();

function keyringOf(settings: Settings): Keyring {
  const keyring = keyrings.get(settings) ?? createKeyring(settings);
  keyrings.set(settings, keyring);
  return keyring;
}

export async function signAccessToken(settings: Settings, session: { id: string; userId: string }): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFE)
    .sign(await keyringOf(settings).key);
}

export async function readAccessToken(settings: Settings, token: unknown): Promise<Claims> {
  const claims =
    typeof token === 'string' &&
    (await keyringOf(settings)
      .verified.fetch(token)
      .catch(() => undefined));
  if (!claims || claims.tokenExpiresAt <= Date.now()) throw new Refusal('unauthorized');
  return claims;
}
