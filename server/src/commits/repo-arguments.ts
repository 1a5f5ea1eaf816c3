import { parsePath } from '../admin/parse-path.ts';
import { InputError } from '../errors/input-error.ts';
import { isPath } from './git/git-address.ts';

// These are not commander's parsers, because its errors would repeat the value, credentials and all.

const MAX_NAME_LENGTH = 100;

/** Every employee sees the name, so an address given in its place is refused. */
export function readRepoName(text: string): string {
  const name = text.trim();
  if (name === '' || name.length > MAX_NAME_LENGTH || /\p{Cc}|:\/\/|:.*@/u.test(name)) {
    throw new InputError(`NAME must be one line of up to ${MAX_NAME_LENGTH} characters, and not an address.`);
  }
  return name;
}

/** A path is made absolute, since the server may run in another folder. */
export function readRepoAddress(text: string): string {
  const address = text.trim();
  if (address === '' || /^-|\p{Cc}/u.test(address)) {
    throw new InputError('URL must be a path or an address, like https://git.example.com/shop.git.');
  }
  return isPath(address) ? parsePath(address) : address;
}
