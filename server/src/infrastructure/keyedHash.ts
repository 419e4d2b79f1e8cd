import { createHmac } from 'node:crypto';

/** Returns the hexadecimal HMAC-SHA-256 of `value`. `purpose` separates the uses of `secretKey`. */
export function computeKeyedHash(
  secretKey: string,
  purpose: 'code' | 'cursor' | 'email' | 'rate-limit',
  value: string,
): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('hex');
}
