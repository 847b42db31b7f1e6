import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { StrapAuthorizationError, type StrapTokens } from './strap-source.ts';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns the nonce, tag and ciphertext in base64. */
export function encryptTokens(secretKey: string, userId: string, tokens: StrapTokens): string {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey, userId), nonce);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Throws `StrapAuthorizationError` when `secretKey` has changed, so that the user is asked to reconnect. */
export function decryptTokens(secretKey: string, userId: string, encryptedTokens: string): StrapTokens {
  const bytes = Buffer.from(encryptedTokens, 'base64');
  const ciphertextIndex = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(secretKey, userId),
    bytes.subarray(0, NONCE_BYTE_COUNT),
  );
  decipher.setAuthTag(bytes.subarray(NONCE_BYTE_COUNT, ciphertextIndex));
  try {
    const plaintext = Buffer.concat([decipher.update(bytes.subarray(ciphertextIndex)), decipher.final()]);
    return JSON.parse(plaintext.toString()) as StrapTokens;
  } catch (error) {
    throw new StrapAuthorizationError('The strap tokens do not decrypt with secretKey', { cause: error });
  }
}

function deriveKey(secretKey: string, userId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, userId, 'strap-tokens', KEY_BYTE_COUNT));
}
