import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { StrapTokens } from './strap-source.ts';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns base64 of nonce, tag and ciphertext. `userId` is authenticated, so no other row can use it. */
export function encryptTokens(tokenKey: Buffer, userId: string, tokens: StrapTokens): string {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, tokenKey, nonce).setAAD(Buffer.from(userId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptTokens(tokenKey: Buffer, userId: string, encryptedTokens: string): StrapTokens {
  const bytes = Buffer.from(encryptedTokens, 'base64');
  const ciphertextIndex = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
  const decipher = createDecipheriv(ALGORITHM, tokenKey, bytes.subarray(0, NONCE_BYTE_COUNT))
    .setAAD(Buffer.from(userId))
    .setAuthTag(bytes.subarray(NONCE_BYTE_COUNT, ciphertextIndex));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(ciphertextIndex)), decipher.final()]);
  return JSON.parse(plaintext.toString()) as StrapTokens;
}
