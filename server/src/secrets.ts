import {createHash, hkdfSync, timingSafeEqual, webcrypto} from 'node:crypto';

import {compactDecrypt, CompactEncrypt} from 'jose';

const KEY_LENGTH_BYTES = 32;

export interface SecretKeys {
  accessToken: webcrypto.CryptoKey;
  refreshToken: webcrypto.CryptoKey;
  encryption: Uint8Array;
}

function deriveKeyBytes(appSecret: string, purpose: string): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', appSecret, '', purpose, KEY_LENGTH_BYTES),
  );
}

function deriveSigningKey(
  appSecret: string,
  purpose: string,
): Promise<webcrypto.CryptoKey> {
  const keyBytes = deriveKeyBytes(appSecret, purpose);
  return webcrypto.subtle.importKey(
    'raw',
    keyBytes,
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );
}

export async function deriveSecretKeys(appSecret: string): Promise<SecretKeys> {
  return {
    accessToken: await deriveSigningKey(appSecret, 'access-token'),
    refreshToken: await deriveSigningKey(appSecret, 'refresh-token'),
    encryption: deriveKeyBytes(appSecret, 'encryption'),
  };
}

export function encryptText(
  keys: SecretKeys,
  plaintext: string,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(keys.encryption);
}

export async function decryptText(
  keys: SecretKeys,
  ciphertext: string,
): Promise<string> {
  const {plaintext} = await compactDecrypt(ciphertext, keys.encryption);
  return Buffer.from(plaintext).toString();
}

/** Returns the SHA-256 digest as 64 hexadecimal characters. Not for passwords. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(left: string, right: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashText(left)),
    Buffer.from(hashText(right)),
  );
}
