import { createHmac } from 'node:crypto';

/** A hash that nobody can make or reverse by guessing without the server's secret. */
export function keyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
