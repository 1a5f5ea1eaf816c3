import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hideCredentials, showAddress } from './git-address.ts';

describe('showAddress', () => {
  it.each([
    ['https://git.example.com/shop.git', 'https://git.example.com/shop.git'],
    ['https://bot:s3cret@git.example.com/shop.git', 'https://***@git.example.com/shop.git'],
    ['https://s3cret@git.example.com/shop.git', 'https://***@git.example.com/shop.git'],
    ['https://bot:s3/c?r@et@git.example.com/shop.git', 'https://***@git.example.com/shop.git'],
    ['https://git.example.com/shop.git?token=s3cret', 'https://git.example.com/shop.git?***'],
    ['ssh://git@git.example.com/shop.git', 'ssh://git@git.example.com/shop.git'],
    ['ssh://git:s3cret@git.example.com/shop.git', 'ssh://***@git.example.com/shop.git'],
    ['git@git.example.com:shop.git', 'git@git.example.com:shop.git'],
    ['bot:s3cret@git.example.com/shop.git', '***@git.example.com/shop.git'],
    ['/srv/git/shop@2.git', '/srv/git/shop@2.git'],
  ])('shows %s as %s', (address, shown) => {
    expect(showAddress(address)).toBe(shown);
  });
});

describe('hideCredentials', () => {
  it('hides a password that git quotes decoded', () => {
    const address = 'https://bot:p%C3%A4ss@git.example.com/shop.git';
    expect(hideCredentials(address, 'remote: bad password päss')).toBe('remote: bad password ***');
  });

  it('hides the end of a password that git took for the host', () => {
    const address = 'https://bot:s3@cret@git.example.com/shop.git';
    expect(hideCredentials(address, 'Could not resolve host: cret@git.example.com')).toBe(
      'Could not resolve host: ***@git.example.com',
    );
  });

  it('leaves words alone that merely contain a short user name', () => {
    expect(hideCredentials('https://a:b@git.example.com/shop.git', 'fatal: unable')).toBe('fatal: unable');
  });

  it('hides any password in a quoted address', () => {
    const punctuation = fc.stringMatching(/^[!-/:-@[-`{-~]{0,4}$/);
    fc.assert(
      fc.property(punctuation, punctuation, (middle, end) => {
        const address = `https://bot:Zq1${middle}Zq2${end}@git.example.com/shop.git`;
        expect(hideCredentials(address, `unable to access '${address}'`)).not.toContain('Zq');
        expect(showAddress(address)).toBe('https://***@git.example.com/shop.git');
      }),
    );
  });
});
