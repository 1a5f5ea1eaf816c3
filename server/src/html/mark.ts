import { readFileSync } from 'node:fs';

import { Html } from './html.ts';
import { LIGHT } from './palette.ts';

const svg = readFileSync(new URL('../../../app/assets/mark.svg', import.meta.url), 'utf8');

export const MARK = new Html(svg);
export const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(svg.replaceAll('currentColor', LIGHT.primary))}`;
