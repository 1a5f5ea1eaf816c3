import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';

import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { Public } from '../auth/public.decorator.ts';

const FONT = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

@Public()
@Controller('brand')
@ApiExcludeController()
export class BrandController {
  @Get('inter.woff2')
  @Header('cache-control', 'public, max-age=2592000')
  font(): StreamableFile {
    return new StreamableFile(createReadStream(FONT), { type: 'font/woff2' });
  }
}
