import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns an HMAC of `text`. `purpose` keeps a signature from being valid for another use of the key. */
export function createSignature(secretKey: string, purpose: string, text: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${text}`).digest('base64url');
}

/** Compares in constant time. */
export function areSignaturesEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
