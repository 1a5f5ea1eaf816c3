import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import { PAGE_URL_PATTERNS } from '@shiftreel/core';
import type { FastifyInstance } from 'fastify';

/** Expo names scripts, fonts and pictures after a hash of their content. */
const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** A Fastify plugin, so that compression stays away from the API and the videos. */
export async function browserApp(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // At its default of 4, Brotli does no better than gzip on the app's script.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } },
  });
  await scope.register(serveStatic, {
    root,
    index: false,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const pattern of PAGE_URL_PATTERNS) scope.get(pattern, (_, reply) => reply.sendFile('index.html'));
}
