import type { Device } from '../device/Device';

/** Two random UUIDs: 244 random bits, in characters that PKCE allows. */
export function newVerifier(device: Device): string {
  return device.randomId() + device.randomId();
}

export async function challengeFor(device: Device, verifier: string): Promise<string> {
  const base64 = await device.sha256Base64(verifier);
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
