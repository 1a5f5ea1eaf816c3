import { unescape } from 'node:querystring';

const HIDDEN = '***';

// The login runs up to the last "@", because people paste passwords without escaping them.
const ADDRESS = /^(?<scheme>[a-z][\w+.:-]*?:\/\/)?(?:(?<login>.*)@)?(?<place>[^?]*)(?:\?(?<query>.*))?$/is;

/** Git's own rule: an address is a path unless a colon comes before its first slash. */
export function isPath(address: string): boolean {
  return !/^[^/]*:/.test(address);
}

export function isLocal(address: string): boolean {
  return isPath(address) || address.startsWith('file://');
}

function split(address: string): { shown: string; secrets: string[] } {
  if (isLocal(address)) return { shown: address, secrets: [] };
  const { scheme = '', login = '', place = '', query = '' } = ADDRESS.exec(address)?.groups ?? {};
  // Over HTTP a user name alone may be a token. Over SSH it never is.
  const isSshUser = (!scheme || scheme.includes('ssh')) && !login.includes(':');
  return {
    shown: scheme + (login && `${isSshUser ? login : HIDDEN}@`) + place + (query && `?${HIDDEN}`),
    secrets: [isSshUser ? '' : login, query],
  };
}

/** The address as it may be listed. */
export function showAddress(address: string): string {
  return split(address).shown;
}

/** Takes the address's credentials out of git's messages, which quote them whole, decoded or in pieces. */
export function hideCredentials(address: string, text: string): string {
  const pieces = split(address)
    .secrets.flatMap((secret) => [secret, unescape(secret)])
    .flatMap((secret) => [secret, ...secret.split(/[:@/?#&=]/)])
    .filter((piece) => piece !== '')
    .sort((a, b) => b.length - a.length)
    .map((piece) => piece.replace(/\W/g, '\\$&'));
  if (pieces.length === 0) return text;
  return text.replace(new RegExp(`(?<![a-z\\d])(${pieces.join('|')})(?![a-z\\d])`, 'gi'), HIDDEN);
}
