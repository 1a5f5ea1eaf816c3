import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import type { FastifyStaticOptions } from '@fastify/static';

const STYLESHEET = 'wght.css';

/** Inter, in a file per alphabet, of which a browser fetches only those that a page uses. */
export const FONT_FILES = {
  root: dirname(createRequire(import.meta.url).resolve(`@fontsource-variable/inter/${STYLESHEET}`)),
  prefix: '/brand/',
  allowedPath: (path) => /\.(css|woff2)$/.test(path),
  maxAge: '30d',
  decorateReply: false,
} satisfies FastifyStaticOptions;

export const FONT_STYLESHEET = FONT_FILES.prefix + STYLESHEET;
