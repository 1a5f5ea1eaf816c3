import { hash, randomBytes } from 'node:crypto';

/** 256 random bits as 43 characters that are safe in an address. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** In base64url, which makes it PKCE's S256 as well. */
export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}
